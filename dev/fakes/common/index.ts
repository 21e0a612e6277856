import { createFakeDevice } from "./device";
import { createFakeFiles } from "./files";
import { createFakeLocation } from "./location";
import { createFakeNetwork, type Connection } from "./network";
import { createFakePush } from "./push";
import { createFakeStorage } from "./storage";

export function createCommonFakes(connection: Connection) {
  return {
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    network: createFakeNetwork(connection),
    device: createFakeDevice(),
    files: createFakeFiles(),
    location: createFakeLocation(),
    ...createFakePush(),
  };
}

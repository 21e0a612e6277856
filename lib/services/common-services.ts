import type { CountryCode } from "libphonenumber-js";

import type { EventSocket } from "@/lib/events/event-socket";

import type { DeviceService } from "./device";
import type { FileService } from "./files";
import type { LocationService } from "./location";
import type { NetworkService } from "./network";
import type { PushGateway } from "./push";
import type { KeyValueStorage, SqlConnection } from "./storage";

export interface AppConfig {
  apiUrl: string;
  homeRegion: CountryCode;
  appVersion: string;
}

/** The services that work the same on Android and iOS. */
export interface CommonServices {
  config: AppConfig;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  openDatabase(): Promise<SqlConnection>;
  network: NetworkService;
  device: DeviceService;
  files: FileService;
  location: LocationService;
  createPushGateway(events: EventSocket): PushGateway;
}

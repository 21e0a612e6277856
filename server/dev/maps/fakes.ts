import type { Config } from "../../src/config/config";
import type { MapsGateways } from "../../src/maps/gateways";

export async function createMapsFakes(_config: Config): Promise<MapsGateways> {
  return {};
}

import type { Config } from "../../src/config/config";
import type { MediaGateways } from "../../src/media/gateways";

export async function createMediaFakes(_config: Config): Promise<MediaGateways> {
  return {};
}

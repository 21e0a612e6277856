import type { Config } from "../../src/config/config";
import type { VideoGateways } from "../../src/video/gateways";

export async function createVideoFakes(_config: Config): Promise<VideoGateways> {
  return {};
}

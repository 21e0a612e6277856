import type { Config } from "../../src/config/config";
import { createVideoGateways, type VideoGateways } from "../../src/video/gateways";
import { devEnvironment } from "../environment";

/** Peers on one machine connect directly, so there is no fake TURN server. `TURN_URLS` selects a real one. */
export async function createVideoFakes(_config: Config): Promise<VideoGateways> {
  return createVideoGateways(devEnvironment);
}

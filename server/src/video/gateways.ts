import type { Environment } from "../config/settings";

export type VideoGateways = object;

export function createVideoGateways(_environment: Environment): VideoGateways {
  return {};
}

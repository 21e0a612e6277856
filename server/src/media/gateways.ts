import type { Environment } from "../config/settings";

export type MediaGateways = object;

export function createMediaGateways(_environment: Environment): MediaGateways {
  return {};
}

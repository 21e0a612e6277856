import type { Environment } from "../config/settings";

export type MapsGateways = object;

export function createMapsGateways(_environment: Environment): MapsGateways {
  return {};
}

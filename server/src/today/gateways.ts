import type { Environment } from "../config/settings";

export type TodayGateways = object;

export function createTodayGateways(_environment: Environment): TodayGateways {
  return {};
}

import type { Environment } from "../config/settings";

export type OperatorGateways = object;

export function createOperatorGateways(_environment: Environment): OperatorGateways {
  return {};
}

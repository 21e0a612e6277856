import type { Config } from "../../src/config/config";
import type { OperatorGateways } from "../../src/operator/gateways";

export async function createOperatorFakes(_config: Config): Promise<OperatorGateways> {
  return {};
}

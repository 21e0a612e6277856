import type { Config } from "../../src/config/config";
import type { TodayGateways } from "../../src/today/gateways";

export async function createTodayFakes(_config: Config): Promise<TodayGateways> {
  return {};
}

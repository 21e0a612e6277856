import type { Config } from "../../src/config/config";
import { readSipGateway, type OperatorGateways } from "../../src/operator/gateways";
import { devEnvironment } from "../environment";
import { SIMULATED_SIP_URL } from "./numbers";
import { findSampleRatePlan } from "./rate-plans";

const SIMULATED_SIP_GATEWAY = {
  websocketUrl: SIMULATED_SIP_URL,
  domain: "sip.invalid",
  secret: "development-only-sip-secret-000000",
};

/** A SIP gateway that the environment names takes the place of the simulated one. */
export async function createOperatorFakes(_config: Config): Promise<OperatorGateways> {
  return {
    operatorGateway: {
      findRatePlan: async (number) => findSampleRatePlan(number),
      hasMobileDataSession: async () => true,
    },
    sipGateway: readSipGateway(devEnvironment) ?? SIMULATED_SIP_GATEWAY,
  };
}

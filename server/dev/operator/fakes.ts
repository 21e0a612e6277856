import { readSipGateway, type OperatorGateways } from "../../src/operator/gateways";
import { devEnvironment } from "../environment";
import { findSampleRatePlan } from "./rate-plans";

/** For this domain the dev app uses its fake SIP client, and opens no connection. */
const SIMULATED_SIP_GATEWAY = {
  websocketUrl: "wss://sip.invalid",
  domain: "sip.invalid",
  secret: "development-only-sip-secret-000000",
};

/** A SIP gateway that the environment names takes the place of the simulated one. */
export function createOperatorFakes(): OperatorGateways {
  return {
    operatorGateway: {
      findRatePlan: async (number) => findSampleRatePlan(number),
      hasMobileDataSession: async () => true,
    },
    sipGateway: readSipGateway(devEnvironment) ?? SIMULATED_SIP_GATEWAY,
  };
}

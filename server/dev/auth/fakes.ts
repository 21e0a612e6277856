import type { AuthGateways } from "../../src/auth/gateways";
import { DEV_CODE } from "../logins";

export function createAuthFakes(): AuthGateways {
  return {
    generateCode: () => DEV_CODE,
    smsSender: { sendSms: async (number, text) => console.log(`SMS to ${number}: ${text}`) },
  };
}

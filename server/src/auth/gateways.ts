import type { Environment } from "../config/settings";

export interface SmsSender {
  /** Resolves when the SMSC has accepted `text` for the E.164 `number`. */
  sendSms(number: string, text: string): Promise<void>;
}

export interface AuthGateways {
  smsSender: SmsSender;
  /** Returns the six digits of a one-time code. */
  generateCode(): string;
}

export function createAuthGateways(_environment: Environment): AuthGateways {
  throw new Error("The SMPP gateway is not implemented");
}

import { randomInt } from "node:crypto";

import { z } from "zod";

import { readSettings, type Environment } from "../config/settings";
import { createSmppSender } from "./smpp-sender";

const smppSettingsSchema = z.object({
  SMPP_URL: z
    .url({ protocol: /^s?smpp$/, hostname: /./ })
    .describe("the SMSC's address, such as smpp://HOST:2775, or ssmpp:// for TLS"),
  SMPP_SYSTEM_ID: z.string().describe("the SMSC account's system ID"),
  SMPP_PASSWORD: z.string().describe("the SMSC account's password"),
  SMPP_SOURCE_ADDRESS: z
    .string()
    .regex(/^(\+?\d{3,15}|[A-Za-z\d][A-Za-z\d .-]{0,10})$/)
    .default("Ringwell")
    .describe(
      "the sender that users see: a name of at most 11 ASCII characters, a short code or an E.164 number",
    ),
});

export interface SmsSender {
  /** Resolves when the SMSC has accepted `text` for the E.164 `number`. `text` must be in the GSM alphabet. */
  sendSms(number: string, text: string): Promise<void>;
}

export interface AuthGateways {
  smsSender: SmsSender;
  /** Returns the six digits of a one-time code. */
  generateCode(): string;
}

export function createAuthGateways(environment: Environment): AuthGateways {
  const settings = readSettings(smppSettingsSchema, environment);
  return {
    smsSender: createSmppSender({
      url: settings.SMPP_URL,
      systemId: settings.SMPP_SYSTEM_ID,
      password: settings.SMPP_PASSWORD,
      sourceAddress: settings.SMPP_SOURCE_ADDRESS,
    }),
    generateCode: () => String(randomInt(1_000_000)).padStart(6, "0"),
  };
}

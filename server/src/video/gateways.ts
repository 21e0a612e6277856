import { z } from "zod";

import { readSettings, type Environment } from "../config/settings";
import type { TurnSettings } from "./turn-credentials";

export interface VideoGateways {
  /** `undefined` when the operator runs no TURN server. */
  turnSettings: TurnSettings | undefined;
}

const turnSettingsSchema = z.object({
  TURN_URLS: z
    .string()
    .transform((text) => text.split(",").map((url) => url.trim()))
    .pipe(z.array(z.string().regex(/^turns?:\S+$/)))
    .describe("the comma-separated addresses of coturn, such as turn:turn.example.com:3478"),
  TURN_SECRET: z.string().min(32).describe("coturn's static-auth-secret, of at least 32 characters"),
  TURN_RELAY_ONLY: z.stringbool().default(false).describe("true or false"),
});

export function createVideoGateways(environment: Environment): VideoGateways {
  if (!environment.TURN_URLS) return { turnSettings: undefined };

  const { TURN_URLS, TURN_SECRET, TURN_RELAY_ONLY } = readSettings(turnSettingsSchema, environment);
  return { turnSettings: { urls: TURN_URLS, secret: TURN_SECRET, isRelayOnly: TURN_RELAY_ONLY } };
}

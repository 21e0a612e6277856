import { createHmac } from "node:crypto";

import { addMinutes, getUnixTime } from "date-fns";
import { z } from "zod";

export const TURN_CREDENTIAL_LIFETIME_MIN = 10;

export const iceConfigurationSchema = z
  .object({
    iceServers: z.array(
      z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
    ),
    iceTransportPolicy: z.enum(["all", "relay"]),
  })
  .meta({ id: "IceConfiguration", description: "The ICE fields of an RTCConfiguration" });

export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;

export interface TurnSettings {
  urls: string[];
  /** coturn's `static-auth-secret`. */
  secret: string;
  isRelayOnly: boolean;
}

/**
 * Issues credentials in the TURN REST format, which coturn verifies without calling this server.
 * Without `settings`, only peers that can reach each other directly connect.
 */
export function createIceConfiguration(
  settings: TurnSettings | undefined,
  userId: string,
  now: Date,
): IceConfiguration {
  if (!settings) return { iceServers: [], iceTransportPolicy: "all" };

  const username = `${getUnixTime(addMinutes(now, TURN_CREDENTIAL_LIFETIME_MIN))}:${userId}`;
  const credential = createHmac("sha1", settings.secret).update(username).digest("base64");
  return {
    iceServers: [{ urls: settings.urls, username, credential }],
    iceTransportPolicy: settings.isRelayOnly ? "relay" : "all",
  };
}

import { createHmac } from "node:crypto";

import { addSeconds, getUnixTime } from "date-fns";
import { secondsInHour } from "date-fns/constants";
import { z } from "zod";

const CREDENTIAL_LIFETIME_SEC = secondsInHour;

export interface SipGateway {
  websocketUrl: string;
  domain: string;
  secret: string;
}

export const sipAccountSchema = z.object({
  websocketUrl: z.string(),
  domain: z.string(),
  uri: z.string().describe("The subscriber's SIP address of record"),
  username: z.string(),
  password: z.string(),
  expiresInSec: z.int().describe("Relative, so that a wrong clock on the phone does not matter"),
});

/** Signs time-limited digest credentials for the E.164 `number`, as Kamailio's auth_ephemeral checks them. */
export function signSipAccount(
  { websocketUrl, domain, secret }: SipGateway,
  number: string,
  now: Date,
): z.infer<typeof sipAccountSchema> {
  const username = `${getUnixTime(addSeconds(now, CREDENTIAL_LIFETIME_SEC))}:${number}@${domain}`;
  return {
    websocketUrl,
    domain,
    uri: `sip:${number}@${domain}`,
    username,
    password: createHmac("sha256", secret).update(username).digest("base64"),
    expiresInSec: CREDENTIAL_LIFETIME_SEC,
  };
}

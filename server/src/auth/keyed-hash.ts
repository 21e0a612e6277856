import { createHmac } from "node:crypto";

/** HMAC-SHA-256 of `values`. `purpose` keeps hashes of the same values unlinkable between tables. */
export function hashWithSecret(secret: string, purpose: string, ...values: string[]): string {
  return createHmac("sha256", secret)
    .update(JSON.stringify([purpose, ...values]))
    .digest("base64url");
}

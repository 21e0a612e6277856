import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { hashWithSecret } from "../auth/keyed-hash";
import type { Dependencies } from "../dependencies";
import { ProblemError } from "../http/problem";
import { rateLimits } from "./tables";

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowSec: number;
}

/** Returns a function that counts one use by `key` across all instances, and throws a 429 past `maxCount`. */
export function createRateLimit(
  { database, config }: Pick<Dependencies, "database" | "config">,
  { name, maxCount, windowSec }: RateLimitOptions,
): (key: string) => Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSec,
  });

  return async (key) => {
    try {
      // Keys are phone numbers, user IDs and IP addresses, so only their hashes are stored.
      await limiter.consume(hashWithSecret(config.hashSecret, "rate-limit", key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ProblemError(
        429,
        "rate_limited",
        `${name} is limited to ${maxCount} per ${windowSec} seconds`,
        {
          "Retry-After": String(Math.ceil(error.msBeforeNext / 1000)),
        },
      );
    }
  };
}

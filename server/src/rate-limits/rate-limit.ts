import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { hashWithSecret } from "../auth/keyed-hash";
import type { Dependencies } from "../dependencies";
import { ProblemError } from "../http/problem";
import { rateLimits } from "./tables";

type RateLimitDependencies = Pick<Dependencies, "database" | "config">;

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowSec: number;
}

interface RateLimiter {
  /** Counts one use by `key` across all instances, and throws a 429 past `maxCount`. */
  countUse(key: string): Promise<void>;
  resetCount(key: string): Promise<void>;
}

/** Turns rate-limiter-flexible's rejection into a 429. A failure of its store is returned unchanged. */
export function convertRejection(
  rejection: unknown,
  { name, maxCount, windowSec }: RateLimitOptions,
): unknown {
  if (!(rejection instanceof RateLimiterRes)) return rejection;
  const detail = `${name} is limited to ${maxCount} per ${windowSec} seconds`;
  const retryAfterSec = Math.ceil(rejection.msBeforeNext / 1000);
  return new ProblemError(429, "rate_limited", detail, { "Retry-After": String(retryAfterSec) });
}

export function createRateLimiter(
  { database, config }: RateLimitDependencies,
  options: RateLimitOptions,
): RateLimiter {
  const { name, maxCount, windowSec } = options;
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    // Otherwise each limiter of each instance would scan the table every five minutes.
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSec,
  });
  // Keys are phone numbers, user IDs and IP addresses, so only their hashes are stored.
  const hashKey = (key: string) => hashWithSecret(config.hashSecret, "rate-limit", key);

  return {
    async countUse(key) {
      await limiter.consume(hashKey(key)).catch((rejection: unknown) => {
        throw convertRejection(rejection, options);
      });
    },
    async resetCount(key) {
      await limiter.delete(hashKey(key));
    },
  };
}

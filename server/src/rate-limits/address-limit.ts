import { secondsInMinute } from "date-fns/constants";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { getAddressKey, type Client } from "../http/client-address";
import { convertRejection } from "./rate-limit";

/**
 * Returns a function that counts one use by a client's IP address, and rejects with a 429 past the limit.
 * Each instance counts in memory, so a lookup costs no database write.
 */
export function createAddressLimiter(name: string, maxCountPerMinute: number) {
  const options = { name, maxCount: maxCountPerMinute, windowSec: secondsInMinute };
  const limiter = new RateLimiterMemory({ points: options.maxCount, duration: options.windowSec });

  return async function countUse(client: Client): Promise<void> {
    await limiter.consume(getAddressKey(client)).catch((rejection: unknown) => {
      throw convertRejection(rejection, options);
    });
  };
}

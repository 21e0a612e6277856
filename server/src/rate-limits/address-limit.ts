import { secondsInMinute } from "date-fns/constants";
import type { RequestHandler } from "express";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { getAddressKey } from "../http/client-address";
import { convertRejection } from "./rate-limit";

/** Limits all requests by IP address. Each instance counts in memory, so a lookup costs no database write. */
export function createAddressLimit(maxCountPerMinute: number): RequestHandler {
  const options = { name: "requests-per-address", maxCount: maxCountPerMinute, windowSec: secondsInMinute };
  const limiter = new RateLimiterMemory({ points: options.maxCount, duration: options.windowSec });

  return (request, _response, next) => {
    limiter.consume(getAddressKey(request)).then(
      () => next(),
      (rejection: unknown) => next(convertRejection(rejection, options)),
    );
  };
}

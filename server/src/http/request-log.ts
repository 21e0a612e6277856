import { randomUUID } from "node:crypto";

import type { RequestHandler } from "express";
import type { Logger } from "pino";

import type { Metrics } from "../metrics/metrics";

export const REQUEST_ID_HEADER = "X-Request-Id";

/** nginx's status for a request whose connection closed before the response was complete. */
const CLIENT_CLOSED_STATUS = 499;

/** A proxy's UUID, with or without hyphens. Other values are not logged, since a client can choose them. */
const REQUEST_ID_PATTERN = /^[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}$/i;

/** Records the route pattern instead of the URL, which can hold a phone number, a coordinate or search text. */
export function createRequestLog(logger: Logger, { requestDuration }: Metrics): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const proxyRequestId = request.get(REQUEST_ID_HEADER) ?? "";
    const requestId = REQUEST_ID_PATTERN.test(proxyRequestId) ? proxyRequestId : randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);

    response.on("close", () => {
      const durationMs = performance.now() - startTime;
      const { method } = request;
      const route: string = request.route?.path ?? "unmatched";
      const status = response.writableEnded ? response.statusCode : CLIENT_CLOSED_STATUS;
      requestDuration.observe({ method, route, status }, durationMs / 1000);
      logger.info({ requestId, method, route, status, durationMs: Math.round(durationMs) });
    });
    next();
  };
}

import { STATUS_CODES } from "node:http";

import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { isConnectionError } from "./connection-error";
import { ProblemError } from "./problem";
import { REQUEST_ID_HEADER } from "./request-log";

const PARSER_ERROR_CODES: Record<number, string> = {
  413: "payload_too_large",
  415: "unsupported_media_type",
};

/** Express and its body parser mark a malformed request with a 4xx `status`. */
function isParserError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error && "status" in error && typeof error.status === "number" && error.status < 500
  );
}

function convertToProblem(error: unknown, logger: Logger, requestId: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isParserError(error)) {
    return new ProblemError(
      error.status,
      PARSER_ERROR_CODES[error.status] ?? "invalid_request",
      error.message,
    );
  }
  logger.error({ error, requestId }, "Request failed");
  if (isConnectionError(error)) {
    return new ProblemError(503, "service_unavailable", "A service that the server needs does not answer");
  }
  return new ProblemError(500, "internal_error", "The server could not complete the request");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message, headers } = convertToProblem(
      error,
      logger,
      response.get(REQUEST_ID_HEADER),
    );
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response
      .status(status)
      .set(headers)
      .type("application/problem+json")
      .json({ title: STATUS_CODES[status], status, code, detail: message });
  };
}

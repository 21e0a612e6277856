/** The server refused a request with a problem document. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }
}

/** No answer came from the server: the phone is offline, the request timed out, or a captive portal answered. */
export class ConnectionError extends Error {}

/** True if repeating the same request later can succeed. */
export function isRetryable(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status >= 500 || error.status === 429;
}

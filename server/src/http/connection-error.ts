/** SQLSTATE classes 08 and 57P (connection lost, shutdown, start-up), and 53300 (too many connections). */
const UNAVAILABLE_STATE_PATTERN = /^(08...|57P..|53300)$/;
const SOCKET_ERROR_CODES = [
  "ECONNREFUSED",
  "ECONNRESET",
  "EPIPE",
  "ETIMEDOUT",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EAI_AGAIN",
];
/** node-postgres gives its own connection errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether `error`, or one of its causes, is a connection failure after which a retry can succeed. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = "code" in error ? String(error.code) : "";
  return (
    UNAVAILABLE_STATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.includes(code) ||
    error.name === "TimeoutError" ||
    DRIVER_MESSAGE_PATTERN.test(error.message) ||
    isConnectionError(error.cause)
  );
}

import { destination, pino, type DestinationStream, type Logger } from "pino";

/** Error messages can quote query parameters, such as phone numbers, so only the type, code and frames are logged. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    frames: error.stack?.split("\n").filter((line) => line.startsWith("    at ")),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ error }, "message")`. */
export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { error: serializeError } }, stream);
}

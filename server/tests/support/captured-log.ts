import { createLogger } from "../../src/logging/logger";

/** Returns the production logger at its most verbose level, and the lines that it writes. */
export function createCapturedLog() {
  const lines = [];
  return { lines, logger: createLogger("debug", { write: (line) => lines.push(line) }) };
}

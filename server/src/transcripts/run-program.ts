import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Runs `program` from PATH without a shell, and rejects if it fails or `signal` aborts. */
export async function runProgram(
  program: string,
  programArguments: string[],
  signal: AbortSignal,
): Promise<void> {
  await promisify(execFile)(program, programArguments, { signal });
}

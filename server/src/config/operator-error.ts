/** A failure that the operator can correct. Commands print its message as one line, without a stack trace. */
export class OperatorError extends Error {}

/** Runs a command's entry point, and exits with status 1 if it fails. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

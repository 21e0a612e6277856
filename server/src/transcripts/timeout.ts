/**
 * Calls `action` with a signal that aborts with `signal`, or after `timeoutMs`. On Node 20, an
 * `AbortSignal.timeout` that only `AbortSignal.any` refers to is garbage-collected, and never fires.
 */
export async function runWithTimeout<Result>(
  signal: AbortSignal,
  timeoutMs: number,
  action: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timeoutError = new DOMException(`The timeout of ${timeoutMs} ms has expired`, "TimeoutError");
  const timer = setTimeout(() => controller.abort(timeoutError), timeoutMs);
  try {
    return await action(AbortSignal.any([signal, controller.signal]));
  } finally {
    clearTimeout(timer);
  }
}

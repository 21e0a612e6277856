import { ApiError, ConnectionError } from "@/lib/api/errors";

/** Lets `task` finish with nobody waiting for it. A server failure is expected offline, so only others are logged. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!(error instanceof ConnectionError || error instanceof ApiError))
      console.warn("Background task failed", error);
  });
}

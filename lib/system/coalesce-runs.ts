import pLimit from "p-limit";

/** Runs `task` one at a time. Requests that arrive during a run share the next one, which sees their changes. */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const enqueue = pLimit(1);
  let waitingRun: Promise<void> | null = null;
  return function requestRun() {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}

import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundRefresh } from "@/lib/services/background-refresh";

const TASK_NAME = "refresh-offline-list";
const MIN_INTERVAL_MINUTES = 6 * 60;

/** Must be called while the bundle loads: the system can start the app only to run the task. */
export function createBackgroundRefresh(): BackgroundRefresh {
  let provideTask: (task: () => Promise<void>) => void;
  const pendingTask = new Promise<() => Promise<void>>((resolve) => (provideTask = resolve));

  defineTask(TASK_NAME, async () => {
    const runTask = await pendingTask;
    return runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    );
  });

  return {
    scheduleTask(task) {
      provideTask(task);
      return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    },
  };
}

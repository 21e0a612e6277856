export interface BackgroundRefresh {
  /** Asks the system to run `task` a few times a day, also while the app is closed. The system chooses when. */
  scheduleTask(task: () => Promise<void>): Promise<void>;
}

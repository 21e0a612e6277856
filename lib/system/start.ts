import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";

import { startCallDirectory } from "./call-directory";
import { startLogSync } from "./log-sync";
import { startRulesWriter } from "./rules-writer";

/** Connects the stores to the parts of the system that work while the app is closed. */
export async function startSystem(core: Core) {
  const { services, offlineList, permissions } = core;
  const writeRules = services.nativeScreening && startRulesWriter(core, services.nativeScreening);
  const synchronizeLog = services.systemCallLog && startLogSync(core, services.systemCallLog);
  const callDirectory = services.callDirectory && startCallDirectory(core, services.callDirectory);

  /** The system can suspend the app once this resolves, so it waits for the files too. */
  async function refreshInBackground(): Promise<void> {
    try {
      await offlineList.refreshListIfStale();
    } finally {
      await Promise.all([writeRules?.(), synchronizeLog?.(), callDirectory?.updateList()]);
    }
  }
  runInBackground(services.backgroundRefresh.scheduleTask(refreshInBackground));

  return {
    /** Null on Android. */
    callDirectory,
    /** Resolves when the log agrees with the system's. */
    synchronizeLog: async () => synchronizeLog?.(),
    /** Removes the missed-call notifications, once the user has seen Recents. */
    async clearMissedCalls(): Promise<void> {
      if (permissions.isGranted("dialerRole")) await services.systemCallLog?.clearMissedCalls();
    },
  };
}

import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { SystemCallLog } from "@/lib/services/system-call-log";

import { coalesceRuns } from "./coalesce-runs";
import { reconcileLog } from "./reconcile-log";

/** Reconciles the log now and whenever the system's may have changed. Returns a function that does so once more. */
export function startLogSync(core: Core, log: SystemCallLog): () => Promise<void> {
  const { permissions, addressBook, services } = core;
  const synchronizeLog = coalesceRuns(async () => {
    await addressBook.firstLoad;
    if (permissions.isGranted("callLog")) await reconcileLog(core, log);
  });
  const handleChange = () => runInBackground(synchronizeLog());

  core.addCleanup(
    log.subscribe(handleChange),
    // Android can drop change events for a process that it has frozen.
    services.device.subscribeToResume(handleChange),
    permissions.store.subscribe(
      (statuses, previous) => statuses.callLog !== previous.callLog && handleChange(),
    ),
  );
  handleChange();
  return synchronizeLog;
}

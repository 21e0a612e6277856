import type { Fakes } from "@/dev/fakes/fakes";
import { createIosServices } from "@/dev/fakes/system/ios-services";

import { persistFake } from "@/dev/persist-fake";
import { getProgressColumns } from "@/lib/call-log/entry";
import type { SystemCallLog } from "@/lib/services/system-call-log";
import type { SystemServices } from "@/lib/services/system-services";

import { getPlatform } from "./platform";

/** Android writes a call's row a moment after the call has ended. */
const LOG_WRITE_DELAY_MS = 1_000;

/** Outlives a reload, and gets a row for each simulated call. */
function createPersistentLog({ systemCallLog, telephony }: Fakes): SystemCallLog {
  const restoredLog = persistFake("system-call-log", systemCallLog.store);
  telephony.subscribe((call) => {
    if (call.state !== "ended" || call.isConference || call.simId === null) return;
    const { dialString, presentation, startedAt } = call;
    const { direction, durationSec, simId } = getProgressColumns(call);
    const row = { dialString, presentation, startedAt, type: direction, durationSec, simId };
    setTimeout(() => systemCallLog.addRows([row]), LOG_WRITE_DELAY_MS);
  });
  return {
    ...systemCallLog,
    readRows: (beforeId, limit) => restoredLog.then(() => systemCallLog.readRows(beforeId, limit)),
  };
}

export function createSystemStandIns(fakes: Fakes): Partial<SystemServices> {
  return getPlatform() === "ios" ? createIosServices(fakes) : { systemCallLog: createPersistentLog(fakes) };
}

import type { SystemCallLog, SystemLogRow } from "@/lib/services/system-call-log";
import type { NativeLogRow, TelecomModule } from "@/modules/telecom";

/** By `CallLog.Calls.TYPE`. 7 is a call answered on another device. */
const ROW_TYPES: Record<number, SystemLogRow["type"]> = {
  1: "in",
  2: "out",
  3: "missed",
  5: "rejected",
  6: "blocked",
  7: "in",
};

/** Manufacturers add types of their own, of which only the duration is known. */
function convertRow(row: NativeLogRow): SystemLogRow {
  return { ...row, type: ROW_TYPES[row.type] ?? (row.durationSec > 0 ? "in" : "missed") };
}

export function createAndroidCallLog(telecom: TelecomModule): SystemCallLog {
  return {
    readRows: async (beforeId, limit) => (await telecom.readCallLogRows(beforeId, limit)).map(convertRow),
    deleteRows: (ids) => telecom.deleteCallLogRows(ids),
    clearMissedCalls: () => telecom.clearMissedCalls(),
    subscribe(listener) {
      const subscription = telecom.addListener("onCallLogChange", listener);
      return () => subscription.remove();
    },
  };
}

import { generateFakeUuid } from "@/dev/fakes/common/device";
import { callLogEntries } from "@/lib/call-log/tables";
import { toE164 } from "@/lib/numbers/phone-number";

const ROWS_PER_INSERT = 1_000;

export function createLogEntry({ dialString = "+12025550143", ...columns } = {}) {
  return {
    id: generateFakeUuid(),
    transport: "cellular",
    dialString,
    number: "number" in columns ? columns.number : toE164(dialString, "US"),
    presentation: "allowed",
    direction: "in",
    startedAt: Date.now(),
    durationSec: 0,
    ...columns,
  };
}

export async function insertLogEntries({ database, callLog }, entries) {
  for (let start = 0; start < entries.length; start += ROWS_PER_INSERT) {
    await database.insert(callLogEntries).values(entries.slice(start, start + ROWS_PER_INSERT));
  }
  callLog.invalidateQueries();
}

export function readLogEntries({ callLog }) {
  return callLog.readEntries(undefined, 100);
}

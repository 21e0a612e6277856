import { isHiddenParty, type CallParty } from "@/lib/calls/call";
import { getNumberSuffix } from "@/lib/contacts/number-index";
import type { SystemCallLog, SystemLogRow } from "@/lib/services/system-call-log";

const PAGE_SIZE = 500;

/** A row, an entry or a screening record. */
export type TimedParty = Pick<CallParty, "dialString"> & Partial<CallParty> & { startedAt: number };

/** The system's log can spell a number differently than the call did. */
export function getPartySuffix({ dialString, presentation = "allowed" }: TimedParty): string {
  return isHiddenParty({ dialString, presentation }) ? "" : getNumberSuffix(dialString);
}

/** Identifies a call in the system's log. Unlike a row's ID, it survives a restore from backup. */
export function getSystemKey(call: TimedParty): string {
  return `${call.startedAt} ${getPartySuffix(call)}`;
}

/** Passes the whole log to `visitPage`, newest rows first. */
export async function visitPages(log: SystemCallLog, visitPage: (rows: SystemLogRow[]) => Promise<void>) {
  let beforeId: number | null = null;
  for (;;) {
    const rows: SystemLogRow[] = await log.readRows(beforeId, PAGE_SIZE);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    await visitPage(rows);
    beforeId = lastRow.id;
  }
}

/** Looks up the rows' current IDs, because a stored ID could name another call after a restore. */
export function deleteSystemRows(log: SystemCallLog, systemKeys: string[]): Promise<void> {
  const keys = new Set(systemKeys);
  return visitPages(log, async (rows) => {
    const ids = rows.filter((row) => keys.has(getSystemKey(row))).map((row) => row.id);
    if (ids.length > 0) await log.deleteRows(ids);
  });
}

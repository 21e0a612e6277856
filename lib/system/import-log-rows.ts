import { and, between, eq, isNull, sql } from "drizzle-orm";

import { callLogEntries as entries, type LogDirection } from "@/lib/call-log/tables";
import { isHiddenParty } from "@/lib/calls/call";
import { toE164 } from "@/lib/numbers/phone-number";
import type { Core } from "@/lib/runtime/core";
import type { ScreeningRecord } from "@/lib/services/native-screening";
import type { SystemLogRow } from "@/lib/services/system-call-log";

import { getPartySuffix, getSystemKey, type TimedParty } from "./log-rows";

/** Android logs the time at which Telecom created the call, but a manufacturer's version can differ a little. */
const MAX_START_DIFFERENCE_MS = 3_000;

export type LogSources = Pick<Core, "database" | "services" | "addressBook" | "offlineList">;

function getStartDifference(first: { startedAt: number }, second: { startedAt: number }): number {
  return Math.abs(first.startedAt - second.startedAt);
}

/** The candidate that is the same call as `call`. Of a robot's quick redials, the nearest one is. */
function findSameCall<Candidate extends TimedParty>(call: TimedParty, candidates: Candidate[]) {
  return candidates
    .filter(
      (candidate) =>
        getStartDifference(candidate, call) <= MAX_START_DIFFERENCE_MS &&
        getPartySuffix(candidate) === getPartySuffix(call),
    )
    .sort((first, second) => getStartDifference(first, call) - getStartDifference(second, call))[0];
}

/** The columns for which the system's log is the authority, also after a crash during the call. */
function getSystemColumns(row: SystemLogRow) {
  const direction: LogDirection = row.type === "blocked" ? "rejected" : row.type;
  return { systemKey: getSystemKey(row), direction, durationSec: row.durationSec, simId: row.simId };
}

function createEntry(
  { services, addressBook, offlineList }: LogSources,
  row: SystemLogRow,
  record?: ScreeningRecord,
) {
  const isHidden = isHiddenParty(row);
  const number = isHidden ? null : toE164(row.dialString, services.config.homeRegion);
  const cachedReputation = number ? offlineList.store.getState().reputationsByNumber.get(number) : null;
  const reputation = record?.screening.reputation ?? cachedReputation;
  // The system's block list, or another app, can block a call that no rule here matched.
  const isBlockedElsewhere = row.type === "blocked" && record?.screening.decision.action !== "block";
  const decision = isBlockedElsewhere ? { action: "block", reason: null } : record?.screening.decision;
  return {
    ...getSystemColumns(row),
    id: services.device.generateUuid(),
    transport: "cellular",
    dialString: isHidden ? "" : row.dialString,
    number,
    presentation: row.presentation,
    startedAt: row.startedAt,
    contactId: isHidden ? null : addressBook.store.getState().findContact(row.dialString)?.contact.id,
    screeningAction: decision?.action,
    screeningReason: decision?.reason,
    spamScore: reputation?.score,
    spamCategory: reputation?.topCategory,
    reportCount: reputation?.reportCount,
    business: record?.screening.reputation?.business,
  };
}

/** One JSON parameter is much faster to build and to pass than a parameter for each value. */
async function insertEntries({ database }: LogSources, newEntries: ReturnType<typeof createEntry>[]) {
  if (!newEntries[0]) return;
  const fields = Object.keys(newEntries[0]) as (keyof (typeof newEntries)[0])[];
  const columnNames = sql.raw(fields.map((field) => entries[field].name).join(", "));
  const values = sql.raw(fields.map((field) => `value ->> '${field}'`).join(", "));
  await database.run(
    sql`insert into ${entries} (${columnNames}) select ${values} from json_each(${JSON.stringify(newEntries)})`,
  );
}

/** The entries that the app logged itself near the times of `rows`, and that no row has claimed. */
function readUnmatchedEntries({ database }: LogSources, rows: SystemLogRow[]) {
  const times = rows.map((row) => row.startedAt);
  const { id, dialString, presentation, startedAt } = entries;
  return database
    .select({ id, dialString, presentation, startedAt })
    .from(entries)
    .where(
      and(
        isNull(entries.systemKey),
        eq(entries.transport, "cellular"),
        between(
          startedAt,
          Math.min(...times) - MAX_START_DIFFERENCE_MS,
          Math.max(...times) + MAX_START_DIFFERENCE_MS,
        ),
      ),
    );
}

/** Links new `rows` to the entries that the app logged for the same calls, and returns the other rows. */
export async function linkRows(sources: LogSources, rows: SystemLogRow[]): Promise<SystemLogRow[]> {
  const unmatchedEntries = await readUnmatchedEntries(sources, rows);
  const unlinkedRows = new Set(rows);
  for (const entry of unmatchedEntries) {
    const row = findSameCall(entry, rows);
    if (!row || findSameCall(row, unmatchedEntries) !== entry) continue;
    unlinkedRows.delete(row);
    await sources.database.update(entries).set(getSystemColumns(row)).where(eq(entries.id, entry.id));
  }
  return [...unlinkedRows];
}

/** Adds an entry for each of `rows`, with the screening of its call. */
export function importRows(
  sources: LogSources,
  rows: SystemLogRow[],
  records: ScreeningRecord[],
): Promise<void> {
  return insertEntries(
    sources,
    rows.map((row) => createEntry(sources, row, row.type === "out" ? undefined : findSameCall(row, records))),
  );
}

import { millisecondsInMinute } from "date-fns/constants";
import { and, lt, sql } from "drizzle-orm";

import { callLogEntries as entries } from "@/lib/call-log/tables";
import { isAnyOf } from "@/lib/database/expressions";
import type { Core } from "@/lib/runtime/core";
import type { ScreeningRecord } from "@/lib/services/native-screening";
import type { SystemCallLog } from "@/lib/services/system-call-log";

import { importRows, linkRows, type LogSources } from "./import-log-rows";
import { getSystemKey, visitPages } from "./log-rows";

/** Parsing a number is slow on Hermes, so each task imports few rows. */
const IMPORT_CHUNK_SIZE = 50;
/** Android drops the oldest rows beyond 500, for the log or for each SIM. The user may have deleted some since. */
const MIN_FULL_LOG_ROW_COUNT = 400;
/** Android needs a record while its call rings, and writes the call's row only afterwards. */
const RECORD_RETENTION_MS = 10 * millisecondsInMinute;

type Sources = LogSources & { callLog: Pick<Core["callLog"], "invalidateQueries"> };

async function readSystemKeys({ database }: Sources): Promise<Set<string>> {
  const [row] = await database.values<[string]>(
    sql`select json_group_array(${entries.systemKey}) from ${entries} where ${entries.systemKey} is not null`,
  );
  return new Set<string>(JSON.parse(row?.[0] ?? "[]"));
}

/** A row before the returned time is missing because the system dropped it, not because the user deleted it. */
function findTrimTime(startTimesBySim: Map<string | null, number[]>): number {
  const groups = [...startTimesBySim.values()];
  const oldestTimes = [groups.flat(), ...groups]
    .filter((times) => times.length >= MIN_FULL_LOG_ROW_COUNT)
    .map((times) => times.reduce((oldest, time) => Math.min(oldest, time)));
  return Math.max(0, ...oldestTimes);
}

/** Entries whose rows the system dropped stay, as history that only this app has. */
async function removeMissingEntries({ database }: Sources, missingKeys: string[], trimTime: number) {
  const isMissing = isAnyOf(entries.systemKey, missingKeys);
  await database.batch([
    database
      .update(entries)
      .set({ systemKey: null })
      .where(and(isMissing, lt(entries.startedAt, trimTime))),
    database.delete(entries).where(isMissing),
  ]);
}

/** Adds the system's new rows to the app's log, and removes the entries whose rows were deleted in another app. */
export async function reconcileLog(sources: Sources, log: SystemCallLog): Promise<void> {
  const { nativeScreening } = sources.services;
  const startTime = Date.now();
  const unseenKeys = await readSystemKeys(sources);
  const seenKeys = new Set<string>();
  const startTimesBySim = new Map<string | null, number[]>();
  let records: ScreeningRecord[] | undefined;

  await visitPages(log, async (rows) => {
    const newRows = [];
    for (const row of rows) {
      const key = getSystemKey(row);
      if (!unseenKeys.delete(key) && !seenKeys.has(key)) newRows.push(row);
      seenKeys.add(key);
      if (!startTimesBySim.has(row.simId)) startTimesBySim.set(row.simId, []);
      startTimesBySim.get(row.simId)?.push(row.startedAt);
    }
    if (newRows.length === 0) return;

    // A call's record precedes its row, so reading the records after the newest rows finds all of them.
    records ??= (await nativeScreening?.getRecords()) ?? [];
    const unlinkedRows = await linkRows(sources, newRows);
    for (let index = 0; index < unlinkedRows.length; index += IMPORT_CHUNK_SIZE) {
      await importRows(sources, unlinkedRows.slice(index, index + IMPORT_CHUNK_SIZE), records);
    }
    sources.callLog.invalidateQueries();
  });

  if (unseenKeys.size > 0) {
    await removeMissingEntries(sources, [...unseenKeys], findTrimTime(startTimesBySim));
    sources.callLog.invalidateQueries();
  }
  await nativeScreening?.deleteRecordsBefore(startTime - RECORD_RETENTION_MS);
}

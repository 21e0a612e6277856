import { isNotNull } from "drizzle-orm";

import { isAnyOf } from "@/lib/database/expressions";
import type { Core } from "@/lib/runtime/core";
import { deleteSystemRows, getSystemKey } from "@/lib/system/log-rows";

import { callLogEntries as entries } from "./tables";

async function setDeletedAt({ database, callLog }: Core, entryIds: string[], deletedAt: number | null) {
  await database.update(entries).set({ deletedAt }).where(isAnyOf(entries.id, entryIds));
  callLog.invalidateQueries();
}

/** Hides entries until `restoreEntries` or `purgeEntries` is called for them. */
export function hideEntries(core: Core, entryIds: string[]): Promise<void> {
  return setDeletedAt(core, entryIds, Date.now());
}

export function restoreEntries(core: Core, entryIds: string[]): Promise<void> {
  return setDeletedAt(core, entryIds, null);
}

/**
 * Permanently removes the given entries, or without `entryIds` all those that an earlier run left hidden. Their
 * system rows go first: if that fails, the entries stay hidden instead of being imported again.
 */
export async function purgeEntries(
  { database, services, permissions }: Core,
  entryIds?: string[],
): Promise<void> {
  const condition = entryIds ? isAnyOf(entries.id, entryIds) : isNotNull(entries.deletedAt);
  const { id, transport, systemKey, startedAt, dialString, presentation } = entries;
  const purgedEntries = await database
    .select({ id, transport, systemKey, startedAt, dialString, presentation })
    .from(entries)
    .where(condition);

  const cellularEntries = purgedEntries.filter((entry) => entry.transport === "cellular");
  if (services.systemCallLog && cellularEntries.length > 0) {
    if (!permissions.isGranted("callLog")) return;
    await deleteSystemRows(
      services.systemCallLog,
      cellularEntries.map((entry) => entry.systemKey ?? getSystemKey(entry)),
    );
  }
  await database.delete(entries).where(
    isAnyOf(
      entries.id,
      purgedEntries.map((entry) => entry.id),
    ),
  );
}

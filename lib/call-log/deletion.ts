import { isNotNull } from "drizzle-orm";

import { isAnyOf } from "@/lib/database/expressions";
import type { Core } from "@/lib/runtime/core";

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

/** Permanently removes the given entries, or without `entryIds` all those that an earlier run left hidden. */
export async function purgeEntries({ database }: Core, entryIds?: string[]): Promise<void> {
  await database
    .delete(entries)
    .where(entryIds ? isAnyOf(entries.id, entryIds) : isNotNull(entries.deletedAt));
}

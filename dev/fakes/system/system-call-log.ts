import { createStore } from "zustand";

import type { SystemCallLog, SystemLogRow } from "@/lib/services/system-call-log";

import type { FakePermissions } from "./permissions";

export type NewRow = Pick<SystemLogRow, "dialString" | "startedAt"> & Partial<SystemLogRow>;

/** `rows` are in the order of their IDs. Tests and the simulator play the system and other apps. */
export function createFakeSystemCallLog({ requirePermission }: FakePermissions) {
  const store = createStore(() => ({ rows: [] as SystemLogRow[], nextId: 1 }));
  const counts = { missedCallsCleared: 0 };

  function addRows(newRows: NewRow[]): void {
    const { rows, nextId } = store.getState();
    const addedRows = newRows.map((row, index): SystemLogRow => ({
      presentation: "allowed",
      type: "missed",
      durationSec: 0,
      simId: "sim-1",
      ...row,
      id: nextId + index,
    }));
    store.setState({ rows: [...rows, ...addedRows], nextId: nextId + newRows.length });
  }

  const service: SystemCallLog = {
    async readRows(beforeId, limit) {
      requirePermission("callLog");
      const earlierRows = store.getState().rows.filter((row) => beforeId === null || row.id < beforeId);
      return earlierRows.slice(-limit).reverse();
    },
    deleteRows: async (ids) =>
      store.setState(({ rows }) => ({ rows: rows.filter((row) => !ids.includes(row.id)) })),
    clearMissedCalls: async () => void (counts.missedCallsCleared += 1),
    subscribe: (listener) => store.subscribe(() => listener()),
  };
  return { ...service, store, counts, addRows };
}

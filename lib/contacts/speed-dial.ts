import { z } from "zod/v3";

import type { KeyValueStorage } from "@/lib/services/storage";
import { loadPersistedStore } from "@/lib/storage/persisted-store";

/** 1 calls the carrier's voicemail, and 0 types a plus sign. */
export const SPEED_DIAL_KEYS = ["2", "3", "4", "5", "6", "7", "8", "9"];

const stateSchema = z.object({ numbersByKey: z.record(z.string(), z.string()).catch({}) });

/** Stores numbers instead of contact IDs, which change when a phone is restored. */
export async function loadSpeedDial(storage: KeyValueStorage) {
  const store = await loadPersistedStore(storage, "speedDial", stateSchema);

  function saveEntries(keepEntry: (key: string, number: string) => boolean): Promise<void> {
    const entries = Object.entries(store.getState().numbersByKey).filter((entry) => keepEntry(...entry));
    return store.save({ numbersByKey: Object.fromEntries(entries) });
  }

  return {
    store,
    assignKey: (key: string, number: string) =>
      store.save({ numbersByKey: { ...store.getState().numbersByKey, [key]: number } }),
    clearKey: (clearedKey: string) => saveEntries((key) => key !== clearedKey),
    clearNumbers: (numbers: string[]) => saveEntries((_, number) => !numbers.includes(number)),
  };
}

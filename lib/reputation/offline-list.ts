import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod/v3";
import { createStore } from "zustand";

import { readData, type ApiClient } from "@/lib/api/client";
import type { ReputationSummary } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/services/storage";
import { readStoredValue } from "@/lib/storage/stored-value";

const STORAGE_KEY = "offline-list";

// Validating 5,000 items one by one would delay a cold start for a ringing call.
const storedListSchema = z.object({
  updatedAt: z.number(),
  items: z.custom<ReputationSummary[]>(
    (items) => Array.isArray(items) && items.every((item) => item?.number),
  ),
});

interface OfflineListState {
  updatedAt: number | null;
  reputationsByNumber: ReadonlyMap<string, ReputationSummary>;
}

function createState(list: z.infer<typeof storedListSchema> | undefined): OfflineListState {
  return {
    updatedAt: list?.updatedAt ?? null,
    reputationsByNumber: new Map(list?.items.map((item) => [item.number, item])),
  };
}

/** The 5,000 most reported numbers, which label calls without a network. */
export async function loadOfflineList(storage: KeyValueStorage, api: ApiClient) {
  const storedList = await readStoredValue(storage, STORAGE_KEY, storedListSchema);
  const store = createStore(() => createState(storedList));
  let pendingDownload: Promise<void> | null = null;

  async function downloadList(): Promise<void> {
    const { items } = await readData(api.GET("/reputation/top"));
    const list = { updatedAt: Date.now(), items };
    store.setState(createState(list));
    await storage.setItem(STORAGE_KEY, JSON.stringify(list));
  }

  function refreshList(): Promise<void> {
    pendingDownload ??= downloadList().finally(() => (pendingDownload = null));
    return pendingDownload;
  }

  return {
    store,
    refreshList,
    async refreshListIfStale(): Promise<void> {
      const { updatedAt } = store.getState();
      // A time in the future means that the phone's clock was changed.
      if (updatedAt === null || Math.abs(Date.now() - updatedAt) >= millisecondsInDay) await refreshList();
    },
  };
}

export type OfflineList = Awaited<ReturnType<typeof loadOfflineList>>;

import { createStore, type StoreApi } from "zustand";

import type { KeyValueStorage } from "@/lib/services/storage";

import { readStoredValue, type StoredSchema } from "./stored-value";

export interface PersistedStore<State> extends StoreApi<State> {
  /** Applies `changes` at once, and rejects if they could not be written. */
  save(changes: Partial<State>): Promise<void>;
}

/** Every field of `schema` needs a `.catch(default)`, so that one missing or invalid field leaves the others. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: StoredSchema<State>,
): Promise<PersistedStore<State>> {
  const initialState = (await readStoredValue(storage, key, schema)) ?? schema.parse({});
  const store = createStore<State>(() => initialState);
  return {
    ...store,
    async save(changes) {
      store.setState(changes);
      await storage.setItem(key, JSON.stringify(store.getState()));
    },
  };
}

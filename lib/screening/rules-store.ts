import { createStore, type StoreApi } from "zustand";

import type { Reports } from "@/lib/reports/reports";

import type { ScreeningRules } from "./evaluate-call";
import type { NumberLists } from "./number-lists";
import type { ScreeningSettings } from "./settings";

/** Combines the settings, the lists and the user's own reports into the input of `evaluateCall`. */
export function createRulesStore(
  settings: ScreeningSettings,
  lists: NumberLists,
  reports: Reports,
): StoreApi<ScreeningRules> {
  function readRules(): ScreeningRules {
    const { lastEmergencyCallAt, ...preferences } = settings.getState();
    return {
      ...preferences,
      ...lists.store.getState(),
      ownReports: reports.store.getState().categoriesByNumber,
    };
  }

  const store = createStore(readRules);
  for (const source of [settings, lists.store, reports.store])
    source.subscribe(() => store.setState(readRules()));
  return store;
}

import { createStore } from "zustand";

import type { CallDirectoryService } from "@/lib/services/call-directory";

export const EXTENSION_BEHAVIORS = ["enabled", "disabled", "unresponsive", "failing"] as const;

/** Refuses what CallKit refuses. */
function checkOrder(text: string): void {
  const numbers = text.split("\n").map((line) => parseInt(line, 10));
  const index = numbers.findIndex((number, index) => number <= (numbers[index - 1] ?? 0));
  if (index !== -1) throw new Error(`Line ${index + 1} is a duplicate or out of order`);
}

export function createFakeCallDirectory() {
  const store = createStore(() => ({ behavior: "disabled" as (typeof EXTENSION_BEHAVIORS)[number] }));
  const history = { writtenText: "", loadedTexts: [] as string[], settingsOpenCount: 0 };
  const service: CallDirectoryService = {
    async isEnabled() {
      const { behavior } = store.getState();
      return behavior === "unresponsive" ? new Promise<never>(() => {}) : behavior !== "disabled";
    },
    writeEntries: async (text) => void (history.writtenText = text),
    async reloadExtension() {
      if (store.getState().behavior !== "enabled") throw new Error("The extension did not load");
      checkOrder(history.writtenText);
      history.loadedTexts.push(history.writtenText);
    },
    openSettings: async () => void (history.settingsOpenCount += 1),
  };
  return { ...service, store, history };
}

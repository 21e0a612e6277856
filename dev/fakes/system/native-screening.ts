import { createStore } from "zustand";

import type { NativeScreening, ScreeningRecord } from "@/lib/services/native-screening";

/** Holds the rules file and the records. The call manager screens the fake telephony's calls. */
export function createFakeNativeScreening() {
  const store = createStore(() => ({
    rulesText: null as string | null,
    records: [] as ScreeningRecord[],
    isDiskFull: false,
  }));
  const service: NativeScreening = {
    async writeRules(rulesText) {
      if (store.getState().isDiskFull) throw new Error("No space left on device");
      store.setState({ rulesText });
    },
    getRecords: async () => store.getState().records,
    deleteRecordsBefore: async (time) =>
      store.setState(({ records }) => ({ records: records.filter((record) => record.startedAt >= time) })),
  };
  return { ...service, store };
}

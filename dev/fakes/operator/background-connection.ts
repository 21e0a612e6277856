import { createStore } from "zustand";

import type { BackgroundConnectionService } from "@/lib/services/background-connection";
import { createEmitter } from "@/lib/services/subscription";

export function createFakeBackgroundConnection() {
  const store = createStore(() => ({ isRunning: false, isBatteryUseRestricted: true }));
  const heartbeats = createEmitter();
  const service: BackgroundConnectionService = {
    setEnabled: async (isRunning) => store.setState({ isRunning }),
    isBatteryUseRestricted: async () => store.getState().isBatteryUseRestricted,
    requestUnrestrictedBatteryUse: async () => store.setState({ isBatteryUseRestricted: false }),
    subscribeToHeartbeat: heartbeats.subscribe,
  };
  return { ...service, store, simulateHeartbeat: heartbeats.emit };
}

import { createStore, type StoreApi } from "zustand";

import type { Core } from "@/lib/runtime/core";

import type { Whereabouts } from "./select-transport";
import type { OperatorSettings } from "./settings";

const UNKNOWN_WHEREABOUTS: Whereabouts = { wifiName: null, position: null, mobileRegion: null };

/** Reads ahead of time, so that placing a call never waits for a position. Nothing here leaves the phone. */
export function createWhereabouts({ services, permissions }: Core, settings: StoreApi<OperatorSettings>) {
  const store = createStore(() => UNKNOWN_WHEREABOUTS);
  let refreshNumber = 0;

  async function readHomeFacts(): Promise<Omit<Whereabouts, "mobileRegion"> | null> {
    const { isHomeEnabled, homeNetwork } = settings.getState();
    if (!isHomeEnabled || !permissions.isGranted("location")) return null;
    const wifiName = await services.networkIdentity.getWifiName().catch(() => null);
    if (wifiName !== homeNetwork?.wifiName) return null;
    return { wifiName, position: await services.location.getPosition().catch(() => null) };
  }

  return {
    store,
    async refreshWhereabouts(): Promise<void> {
      const currentRefresh = ++refreshNumber;
      const [mobileRegion, homeFacts] = await Promise.all([
        services.networkIdentity.getMobileRegion(),
        readHomeFacts(),
      ]);
      if (currentRefresh === refreshNumber)
        store.setState({ ...UNKNOWN_WHEREABOUTS, ...homeFacts, mobileRegion });
    },
  };
}

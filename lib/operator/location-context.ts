import { createStore, type StoreApi } from "zustand";

import type { Core } from "@/lib/runtime/core";

import type { LocationContext } from "./select-transport";
import type { OperatorSettings } from "./settings";

const UNKNOWN_CONTEXT: LocationContext = { wifiName: null, position: null, mobileRegion: null };

/** Reads ahead of time, so that placing a call never waits for a position. Nothing here leaves the phone. */
export function createLocationContext({ services, permissions }: Core, settings: StoreApi<OperatorSettings>) {
  const store = createStore(() => UNKNOWN_CONTEXT);
  let refreshNumber = 0;

  async function readHomeContext(): Promise<Omit<LocationContext, "mobileRegion"> | null> {
    const { isHomeEnabled, homeNetwork } = settings.getState();
    if (!isHomeEnabled || !permissions.isGranted("location")) return null;
    const wifiName = await services.networkIdentity.getWifiName().catch(() => null);
    if (wifiName !== homeNetwork?.wifiName) return null;
    return { wifiName, position: await services.location.getPosition().catch(() => null) };
  }

  const readMobileRegion = () => services.networkIdentity.getMobileRegion().catch(() => null);

  return {
    store,
    refreshMobileRegion: async () => store.setState({ mobileRegion: await readMobileRegion() }),
    async refreshContext(): Promise<void> {
      const currentRefresh = ++refreshNumber;
      const [mobileRegion, homeContext] = await Promise.all([readMobileRegion(), readHomeContext()]);
      if (currentRefresh === refreshNumber)
        store.setState({ ...UNKNOWN_CONTEXT, ...homeContext, mobileRegion });
    },
  };
}

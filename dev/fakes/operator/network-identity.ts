import { createStore } from "zustand";

import type { NetworkIdentityService } from "@/lib/services/network-identity";

export const SAMPLE_WIFI_NAME = "Maple Street";

export function createFakeNetworkIdentity() {
  const store = createStore<{ wifiName: string | null; mobileRegion: string | null }>(() => ({
    wifiName: SAMPLE_WIFI_NAME,
    mobileRegion: "US",
  }));
  const service: NetworkIdentityService = {
    getWifiName: async () => store.getState().wifiName,
    getMobileRegion: async () => store.getState().mobileRegion,
  };
  return { ...service, store };
}

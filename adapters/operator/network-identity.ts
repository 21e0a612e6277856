import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";

import type { NetworkIdentityService } from "@/lib/services/network-identity";
import { voipModule } from "@/modules/voip";

export function createNetworkIdentity(): NetworkIdentityService {
  // NetInfo's reachability check would contact a third party's server.
  NetInfo.configure({ shouldFetchWiFiSSID: true, reachabilityShouldRun: () => false });

  return {
    async getWifiName() {
      const state = await NetInfo.refresh();
      return state.type === "wifi" ? (state.details.ssid ?? null) : null;
    },
    async getMobileRegion() {
      if (Platform.OS !== "android") return null;
      return (await voipModule.getMobileNetworkRegion()).toUpperCase() || null;
    },
  };
}

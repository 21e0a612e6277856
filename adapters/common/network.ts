import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from "expo-network";

import type { NetworkService, NetworkType } from "@/lib/services/network";

function convertToNetworkType({ type, isConnected }: NetworkState): NetworkType {
  if (!isConnected) return "none";
  if (type === NetworkStateType.WIFI) return "wifi";
  return type === NetworkStateType.CELLULAR ? "cellular" : "other";
}

export const network: NetworkService = {
  getNetworkType: async () => convertToNetworkType(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(convertToNetworkType(state)));
    return () => subscription.remove();
  },
  fetch: (request, init) => fetch(request, init),
  createSocket: (url) => new WebSocket(url),
};

import { createStore } from "zustand";

import type { NetworkService, NetworkType } from "@/lib/services/network";

export type Connection = Pick<NetworkService, "fetch" | "createSocket">;

/** A socket that never opens, as on a phone without a network. */
function createOfflineSocket(): WebSocket {
  return { close() {} } as WebSocket;
}

/** Passes requests to `connection`, unless the simulated network type is `none`. */
export function createFakeNetwork(connection: Connection) {
  const store = createStore(() => ({ networkType: "wifi" as NetworkType }));
  const isOffline = () => store.getState().networkType === "none";

  const service: NetworkService = {
    getNetworkType: async () => store.getState().networkType,
    subscribe: (listener) => store.subscribe(({ networkType }) => listener(networkType)),
    fetch: (request, init) =>
      isOffline() ? Promise.reject(new TypeError("Network request failed")) : connection.fetch(request, init),
    createSocket: (url) => (isOffline() ? createOfflineSocket() : connection.createSocket(url)),
  };
  return { ...service, store, setNetworkType: (networkType: NetworkType) => store.setState({ networkType }) };
}

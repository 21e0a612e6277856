import type { Unsubscribe } from "./subscription";

export type NetworkType = "wifi" | "cellular" | "other" | "none";

export interface NetworkService {
  getNetworkType(): Promise<NetworkType>;
  subscribe(listener: (networkType: NetworkType) => void): Unsubscribe;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  createSocket(url: string): WebSocket;
}

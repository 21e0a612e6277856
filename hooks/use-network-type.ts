import { useStore } from "zustand";

import { useRuntime } from "@/lib/runtime/context";
import type { NetworkType } from "@/lib/services/network";

export function useNetworkType(): NetworkType {
  return useStore(useRuntime().network, (state) => state.networkType);
}

import { useStore } from "zustand";

import type { User } from "@/lib/api/types";
import { useRuntime } from "@/lib/runtime/context";

/** Null for a guest. */
export function useUser(): User | null {
  return useStore(useRuntime().session.store, (state) => state.user);
}

import { useStore } from "zustand";

import { getMissingPermissions, OPTIONAL_PERMISSIONS } from "@/lib/onboarding/steps";
import { useRuntime } from "@/lib/runtime/context";

/** How many optional permissions are off, counting the default phone app role. Settings flags them. */
export function useMissingPermissionCount(): number {
  return useStore(
    useRuntime().permissions.store,
    (statuses) => getMissingPermissions(statuses, ["dialerRole", ...OPTIONAL_PERMISSIONS]).length,
  );
}

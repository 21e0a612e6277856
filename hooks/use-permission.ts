import { useStore } from "zustand";

import { useRuntime } from "@/lib/runtime/context";
import type { PermissionName } from "@/lib/services/permissions";

export function usePermission(name: PermissionName) {
  const { permissions } = useRuntime();
  const status = useStore(permissions.store, (statuses) => statuses[name]);
  return {
    status,
    isGranted: status === "granted",
    requestPermission: () => permissions.requestPermission(name),
  };
}

import { createStore } from "zustand";

import type { PermissionName, PermissionService } from "@/lib/services/permissions";

export async function loadPermissions(service: PermissionService) {
  const initialStatuses = await service.getStatuses();
  const store = createStore(() => initialStatuses);

  async function refreshStatuses(): Promise<void> {
    store.setState(await service.getStatuses());
  }

  function isGranted(name: PermissionName): boolean {
    return store.getState()[name] === "granted";
  }

  return {
    store,
    refreshStatuses,
    isGranted,
    /** Shows the system prompt, or system settings if the prompt is blocked. Resolves to whether it is granted. */
    async requestPermission(name: PermissionName): Promise<boolean> {
      const status = store.getState()[name];
      if (status === "blocked") await service.openSystemSettings();
      if (status === "undetermined" || status === "denied") await service.requestPermission(name);
      await refreshStatuses();
      return isGranted(name);
    },
  };
}

export type Permissions = Awaited<ReturnType<typeof loadPermissions>>;

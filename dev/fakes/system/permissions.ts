import { createStore } from "zustand";

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionService,
  type PermissionStatus,
  type PermissionStatuses,
} from "@/lib/services/permissions";

export function createUniformStatuses(status: PermissionStatus): PermissionStatuses {
  return Object.fromEntries(PERMISSION_NAMES.map((name) => [name, status])) as PermissionStatuses;
}

/** A prompt gets the answer in `promptAnswers`, or `granted`. The app sees a change of `store` when it resumes. */
export function createFakePermissions() {
  const store = createStore(() => createUniformStatuses("granted"));
  const promptAnswers: Partial<Record<PermissionName, PermissionStatus>> = {};
  const counts = { systemSettingsOpened: 0 };
  const service: PermissionService = {
    getStatuses: async () => store.getState(),
    async requestPermission(name) {
      const showsPrompt = ["undetermined", "denied"].includes(store.getState()[name]);
      if (showsPrompt) store.setState({ [name]: promptAnswers[name] ?? "granted" });
    },
    openSystemSettings: async () => void (counts.systemSettingsOpened += 1),
  };

  /** Throws as a native function does without its permission. */
  function requirePermission(name: PermissionName): void {
    if (store.getState()[name] !== "granted") throw new Error(`The permission "${name}" is not granted`);
  }

  return { ...service, store, promptAnswers, counts, requirePermission };
}

export type FakePermissions = ReturnType<typeof createFakePermissions>;

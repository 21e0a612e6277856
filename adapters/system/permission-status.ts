import type { PermissionResponse } from "expo";

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
  type PermissionStatuses,
} from "@/lib/services/permissions";

export function toPermissionStatus({ granted, canAskAgain, status }: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  if (!canAskAgain) return "blocked";
  return status === "denied" ? "denied" : "undetermined";
}

export async function readStatuses(getStatus: (name: PermissionName) => Promise<PermissionStatus>) {
  const entries = await Promise.all(PERMISSION_NAMES.map(async (name) => [name, await getStatus(name)]));
  return Object.fromEntries(entries) as PermissionStatuses;
}

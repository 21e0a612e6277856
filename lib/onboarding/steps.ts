import type { Permissions } from "@/lib/permissions/permissions";
import type { Capabilities } from "@/lib/services/capabilities";
import type { PermissionName, PermissionStatuses } from "@/lib/services/permissions";

export const REQUIRED_PERMISSIONS = ["phone", "contacts", "callLog"] as const satisfies PermissionName[];

export const OPTIONAL_PERMISSIONS = [
  "notifications",
  "sms",
  "location",
  "storage",
  "microphone",
  "camera",
  "nearbyDevices",
] as const satisfies PermissionName[];

export const STEP_NAMES = [
  "welcome",
  "dialerRole",
  "required",
  "callDirectory",
  ...OPTIONAL_PERMISSIONS,
] as const;

export type StepName = (typeof STEP_NAMES)[number];

/** Those of `names` that exist on this platform and are not granted. */
export function getMissingPermissions(
  statuses: PermissionStatuses,
  names: readonly PermissionName[],
): PermissionName[] {
  return names.filter((name) => statuses[name] !== "granted" && statuses[name] !== "unavailable");
}

export function getStepPermissions(step: StepName): readonly PermissionName[] {
  if (step === "welcome" || step === "callDirectory") return [];
  return step === "required" ? REQUIRED_PERMISSIONS : [step];
}

/** False if the step has nothing to ask, because the platform lacks it or it is already granted. */
export function isStepNeeded(
  step: StepName,
  statuses: PermissionStatuses,
  capabilities: Capabilities,
): boolean {
  if (step === "welcome") return true;
  if (step === "callDirectory") return capabilities.hasCallDirectory;
  return getMissingPermissions(statuses, getStepPermissions(step)).length > 0;
}

/** Shows the system prompts one after another. A permission that is blocked has none, and is left out. */
export async function requestPermissions(
  permissions: Permissions,
  names: readonly PermissionName[],
): Promise<void> {
  for (const name of names) {
    if (permissions.store.getState()[name] !== "blocked") await permissions.requestPermission(name);
  }
}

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

export const STEP_NAMES = ["welcome", "dialerRole", "required", "callDirectory", ...OPTIONAL_PERMISSIONS] as const;

export type StepName = (typeof STEP_NAMES)[number];

/** Those of `names` that exist on this platform and are not granted. */
export function getMissingPermissions(
  statuses: PermissionStatuses,
  names: readonly PermissionName[],
): PermissionName[] {
  return names.filter((name) => statuses[name] !== "granted" && statuses[name] !== "unavailable");
}

/** False if the step has nothing to ask, because the platform lacks it or it is already granted. */
export function isStepNeeded(step: StepName, statuses: PermissionStatuses, capabilities: Capabilities): boolean {
  if (step === "welcome") return true;
  if (step === "callDirectory") return capabilities.hasCallDirectory;
  return getMissingPermissions(statuses, step === "required" ? REQUIRED_PERMISSIONS : [step]).length > 0;
}

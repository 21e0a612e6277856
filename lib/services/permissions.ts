/** The spec's permission groups, notifications, and the default phone app role. */
export const PERMISSION_NAMES = [
  "dialerRole",
  "phone",
  "contacts",
  "callLog",
  "notifications",
  "sms",
  "location",
  "storage",
  "microphone",
  "camera",
  "nearbyDevices",
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `denied` can be requested again; `blocked` only changes in system settings; `unavailable` does not exist on this platform. */
export type PermissionStatus = "granted" | "undetermined" | "denied" | "blocked" | "unavailable";

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface PermissionService {
  getStatuses(): Promise<PermissionStatuses>;
  /** Shows the system prompt, and resolves when the user has answered it. */
  requestPermission(name: PermissionName): Promise<void>;
  openSystemSettings(): Promise<void>;
}

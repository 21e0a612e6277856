import type { PermissionStatuses } from "./permissions";

/** What the platform and the build allow. Screens read this instead of the platform's name. */
export interface Capabilities {
  /** The app screens, shows and controls cellular calls. Otherwise the system's phone app does. */
  controlsCellularCalls: boolean;
  readsSms: boolean;
  /** The app sends SMS itself. Otherwise it opens the system composer. */
  sendsSms: boolean;
  /** The system labels and blocks cellular calls from a list that the app prepares. */
  hasCallDirectory: boolean;
}

export const ANDROID_CAPABILITIES: Capabilities = {
  controlsCellularCalls: true,
  readsSms: true,
  sendsSms: true,
  hasCallDirectory: false,
};

export const IOS_CAPABILITIES: Capabilities = {
  controlsCellularCalls: false,
  readsSms: false,
  sendsSms: false,
  hasCallDirectory: true,
};

/** The permissions for which iOS has no prompt. App storage and Bluetooth audio need none. */
export const IOS_FIXED_STATUSES: Partial<PermissionStatuses> = {
  dialerRole: "unavailable",
  phone: "unavailable",
  callLog: "unavailable",
  notifications: "unavailable",
  sms: "unavailable",
  storage: "unavailable",
  nearbyDevices: "unavailable",
};

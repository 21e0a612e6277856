import type { Unsubscribe } from "./subscription";

/** Keeps the app's sockets open while it is closed. */
export interface BackgroundConnectionService {
  /** The choice outlives a reboot. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Whether battery optimization can suspend the connection. */
  isBatteryUseRestricted(): Promise<boolean>;
  /** Opens the system's prompt, and resolves without waiting for the answer. */
  requestUnrestrictedBatteryUse(): Promise<void>;
  /** Calls `listener` every few minutes while enabled, also when the phone sleeps and timers do not fire. */
  subscribeToHeartbeat(listener: () => void): Unsubscribe;
}

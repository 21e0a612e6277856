import type { Call } from "@/lib/calls/call";

/** Opens and closes the call root, which has its own activity on Android. */
export interface CallPresenter {
  /** Called once for each new call. Opens the call root, unless the platform announces this call itself. */
  announceCall(call: Call): void;
  showCallScreen(): void;
  hideCallScreen(): void;
  /** Leaves the call root for the main root. The phone must be unlocked. */
  showMainScreen(): void;
  /** Resolves to true once the phone is unlocked, and to false if the user cancels. */
  requestUnlock(): Promise<boolean>;
}

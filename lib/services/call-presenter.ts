import type { StoreApi } from "zustand";

import type { Call } from "@/lib/calls/call";

export interface CallOverlayState {
  isCallScreenVisible: boolean;
}

export type CallOverlayStore = Pick<
  StoreApi<CallOverlayState>,
  "getState" | "getInitialState" | "subscribe"
> & {
  setState(state: CallOverlayState): void;
};

/** Opens and closes the call root, which has its own activity on Android. */
export interface CallPresenter {
  /** Present where the app has one window, in which the call root covers the main root. */
  overlay?: CallOverlayStore;
  /** Called once for each new call. Opens the call root, unless the platform announces this call itself. */
  announceCall(call: Call): void;
  showCallScreen(): void;
  hideCallScreen(): void;
  /** Leaves the call root for the main root. The phone must be unlocked. */
  showMainScreen(): void;
  /** Resolves to true once the phone is unlocked, and to false if the user cancels. */
  requestUnlock(): Promise<boolean>;
}

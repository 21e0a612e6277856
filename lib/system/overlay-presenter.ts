import { createStore } from "zustand";

import type { CallOverlayState, CallOverlayStore, CallPresenter } from "@/lib/services/call-presenter";

/** For an app with one window, which the lock screen always covers. */
export function createOverlayPresenter(
  overlay: CallOverlayStore = createStore<CallOverlayState>(() => ({ isCallScreenVisible: false })),
): CallPresenter {
  const showCallScreen = () => overlay.setState({ isCallScreenVisible: true });
  const hideCallScreen = () => overlay.setState({ isCallScreenVisible: false });
  return {
    overlay,
    announceCall: showCallScreen,
    showCallScreen,
    hideCallScreen,
    showMainScreen: hideCallScreen,
    requestUnlock: async () => true,
  };
}

import { createStore } from "zustand";

import type { CallPresenter } from "@/lib/services/call-presenter";

/** The dev entry covers the main root with the call root while `isCallScreenVisible`. */
export function createFakeCallPresenter() {
  const store = createStore(() => ({ isCallScreenVisible: false, acceptsUnlock: true }));
  const showCallScreen = () => store.setState({ isCallScreenVisible: true });
  const hideCallScreen = () => store.setState({ isCallScreenVisible: false });
  const presenter: CallPresenter = {
    announceCall: showCallScreen,
    showCallScreen,
    hideCallScreen,
    showMainScreen: hideCallScreen,
    requestUnlock: async () => store.getState().acceptsUnlock,
  };
  return { ...presenter, store };
}

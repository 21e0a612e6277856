import { createStore } from "zustand";

import { createOverlayPresenter } from "@/lib/system/overlay-presenter";

/** The overlay of iOS, with a lock screen whose prompt gets the answer `acceptsUnlock`. */
export function createFakeCallPresenter() {
  const store = createStore(() => ({ isCallScreenVisible: false, acceptsUnlock: true }));
  return {
    ...createOverlayPresenter(store),
    requestUnlock: async () => store.getState().acceptsUnlock,
    store,
  };
}

import { createStore } from "zustand";

type RequestedTab = "Keypad" | "Recents";

/** Lets links and the call root, which have no navigator, choose the main root's tab, even before it mounts. */
export function createTabRequests() {
  const store = createStore(() => ({ request: null as RequestedTab | null }));
  return {
    store,
    requestTab: (tab: RequestedTab) => store.setState({ request: tab }),
    clearRequest: () => store.setState({ request: null }),
  };
}

export type TabRequests = ReturnType<typeof createTabRequests>;

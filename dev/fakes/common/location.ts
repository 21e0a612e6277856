import { createStore } from "zustand";

import type { LocationService, Position } from "@/lib/services/location";

/** The centre of the sample town. */
const INITIAL_POSITION: Position = { lat: 37.7936, lon: -122.3965 };

export function createFakeLocation() {
  const store = createStore(() => INITIAL_POSITION);
  const switchStore = createStore(() => ({ isOn: true }));

  function readPosition(): Position {
    if (!switchStore.getState().isOn) throw new Error("Location is switched off");
    return store.getState();
  }

  const service: LocationService = {
    getPosition: async () => readPosition(),
    async watchPosition(listener, onError) {
      listener(readPosition());
      const subscriptions = [
        store.subscribe((position) => listener(position)),
        switchStore.subscribe(({ isOn }) => !isOn && onError()),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
  return {
    ...service,
    store,
    setPosition: (position: Position) => store.setState(position),
    /** The phone's own location switch, which is independent of the app's permission. */
    setSwitchedOn: (isOn: boolean) => switchStore.setState({ isOn }),
  };
}

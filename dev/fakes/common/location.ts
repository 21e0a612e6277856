import { createStore } from "zustand";

import type { LocationService, Position } from "@/lib/services/location";

/** The centre of the sample town. */
const INITIAL_POSITION: Position = { lat: 37.7936, lon: -122.3965 };

export function createFakeLocation() {
  const store = createStore(() => INITIAL_POSITION);
  const service: LocationService = {
    getPosition: async () => store.getState(),
    async watchPosition(listener) {
      listener(store.getState());
      return store.subscribe((position) => listener(position));
    },
  };
  return { ...service, store, setPosition: (position: Position) => store.setState(position) };
}

import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  watchPositionAsync,
  type LocationObject,
} from "expo-location";

import type { LocationService, Position } from "@/lib/services/location";

const MAX_POSITION_AGE_MS = 60_000;
const WATCH_DISTANCE_M = 5;

function convertToPosition({ coords }: LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const location: LocationService = {
  async getPosition() {
    const recentLocation = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    return convertToPosition(
      recentLocation ?? (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced })),
    );
  },
  async watchPosition(listener) {
    const options = { accuracy: Accuracy.BestForNavigation, distanceInterval: WATCH_DISTANCE_M };
    const subscription = await watchPositionAsync(options, (update) => listener(convertToPosition(update)));
    return () => subscription.remove();
  },
};

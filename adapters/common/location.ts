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
    // Closing Android's settings dialog resumes the app, which would read the position and open it again.
    const options = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };
    return convertToPosition(recentLocation ?? (await getCurrentPositionAsync(options)));
  },
  async watchPosition(listener, onError) {
    const subscription = await watchPositionAsync(
      { accuracy: Accuracy.BestForNavigation, distanceInterval: WATCH_DISTANCE_M },
      (update) => listener(convertToPosition(update)),
      onError,
    );
    return () => subscription.remove();
  },
};

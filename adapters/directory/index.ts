import Constants from "expo-constants";
import { Platform } from "react-native";

import { runInBackground } from "@/lib/runtime/background";
import type { DirectoryServices } from "@/lib/services/directory-services";

import { buildAndroidDirectionsUrl, buildIosDirectionsUrl } from "./directions-links";
import { NativeMap } from "./native-map";
import { loadTileBundle } from "./tile-bundle";
import { seedTileCache } from "./tile-cache";

export function createDirectoryAdapters(): DirectoryServices {
  const isIos = Platform.OS === "ios";
  // On Android, react-native-maps crashes without a Google key, even with the base map off.
  const canUseNativeMap = isIos || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  const tileBundle = loadTileBundle();
  if (canUseNativeMap && tileBundle) runInBackground(seedTileCache(tileBundle));

  return {
    maps: {
      NativeMap: canUseNativeMap ? NativeMap : null,
      tileBundle,
      buildDirectionsUrl: isIos ? buildIosDirectionsUrl : buildAndroidDirectionsUrl,
    },
  };
}

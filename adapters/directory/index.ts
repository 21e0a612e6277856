import Constants from "expo-constants";
import { Platform } from "react-native";

import type { DirectoryServices } from "@/lib/services/directory-services";

import { buildAndroidDirectionsUrl, buildIosDirectionsUrl } from "./directions-links";
import { NativeMap } from "./native-map";
import { loadTileBundle } from "./tile-bundle";

export function createDirectoryAdapters(): DirectoryServices {
  const isIos = Platform.OS === "ios";
  // On Android, react-native-maps crashes without a Google key, even with the base map off.
  const canUseNativeMap = isIos || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

  return {
    maps: {
      NativeMap: canUseNativeMap ? NativeMap : null,
      tileBundle: loadTileBundle(),
      buildDirectionsUrl: isIos ? buildIosDirectionsUrl : buildAndroidDirectionsUrl,
    },
  };
}

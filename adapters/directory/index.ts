import Constants from "expo-constants";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import { runInBackground } from "@/lib/runtime/background";
import type { DirectoryServices } from "@/lib/services/directory-services";

import { buildAndroidDirectionsUrl, buildIosDirectionsUrl } from "./directions-links";
import { NativeMap } from "./native-map";
import { loadTileBundle } from "./tile-bundle";
import { seedTileCache } from "./tile-cache";

const KEEP_AWAKE_TAG = "guidance";

function keepScreenOn() {
  runInBackground(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
  return () => runInBackground(deactivateKeepAwake(KEEP_AWAKE_TAG));
}

export function createDirectoryAdapters(): DirectoryServices {
  const isIos = Platform.OS === "ios";
  // On Android, react-native-maps crashes without a Google key, even with the base map off.
  const canUseNativeMap = isIos || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  const tileBundle = loadTileBundle();
  if (canUseNativeMap && tileBundle) runInBackground(seedTileCache(tileBundle));

  return {
    maps: {
      NativeMap: canUseNativeMap ? NativeMap : null,
      tileBundle, keepScreenOn, buildDirectionsUrl: isIos ? buildIosDirectionsUrl : buildAndroidDirectionsUrl,
    },
  };
}

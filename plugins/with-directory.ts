import { withPlugins, type ConfigPlugin } from "expo/config-plugins";

/** GOOGLE_MAPS_ANDROID_KEY is optional. Without it, the Android app draws the map with its own tile view. */
export const withDirectory: ConfigPlugin = (config) => {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
  const extra = { ...config.extra, hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) };
  return withPlugins({ ...config, extra }, [["react-native-maps", { androidGoogleMapsApiKey }]]);
};

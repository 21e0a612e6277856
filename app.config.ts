import "tsx/cjs";

import type { ConfigContext, ExpoConfig } from "expo/config";

import { PALETTES } from "./constants/tokens";
import { withContacts } from "./plugins/with-contacts";
import { withDirectory } from "./plugins/with-directory";
import { withOperator } from "./plugins/with-operator";
import { withRecordings } from "./plugins/with-recordings";
import { withSystem } from "./plugins/with-system";
import { withVideo } from "./plugins/with-video";

const APPLICATION_ID = "app.ringwell.phone";

const config: ExpoConfig = {
  name: "Ringwell",
  slug: "ringwell",
  version: "1.0.0",
  scheme: "ringwell",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/icon.png",
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      backgroundImage: "./assets/icons/adaptive-background.png",
      monochromeImage: "./assets/icons/adaptive-foreground.png",
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    ["expo-build-properties", { android: { minSdkVersion: 29 } }],
    [
      "expo-image-picker",
      { photosPermission: "Ringwell uses the photos that you choose for contacts and call themes." },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Ringwell uses your location for nearby businesses, directions, the weather and home Wi-Fi calling.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The App Store requires the text because expo-location links Core Motion.
        motionUsagePermission: "Ringwell does not use your motion activity.",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash.png",
        imageWidth: 120,
        backgroundColor: PALETTES.light.background,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
  ],
};

const areaPlugins = [withSystem, withContacts, withDirectory, withRecordings, withVideo, withOperator];

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // A plugin that is named by its package resolves from `_internal.projectRoot`.
  const baseConfig: ExpoConfig = { ...config, _internal: { projectRoot } };
  return areaPlugins.reduce((result, applyPlugin) => applyPlugin(result), baseConfig);
}

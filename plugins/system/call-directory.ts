import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import type { ExpoConfig } from "expo/config";
import {
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from "expo/config-plugins";

import { withExtensionTarget } from "./extension-target";

/** Also the suffix of the extension's bundle identifier, which CallDirectoryModule.swift relies on. */
const TARGET_NAME = "CallDirectory";
const SOURCE_PATHS = [
  "modules/call-directory/extension/CallDirectoryHandler.swift",
  "modules/call-directory/ios/EntriesFile.swift",
];
const APP_GROUPS_KEY = "com.apple.security.application-groups";

function getAppGroup(config: ExpoConfig): string {
  if (!config.ios?.bundleIdentifier)
    throw new Error("The Call Directory extension requires ios.bundleIdentifier");
  return `group.${config.ios.bundleIdentifier}`;
}

function createInfoPlist(config: ExpoConfig) {
  return {
    CFBundleDevelopmentRegion: "$(DEVELOPMENT_LANGUAGE)",
    CFBundleDisplayName: config.name,
    CFBundleExecutable: "$(EXECUTABLE_NAME)",
    CFBundleIdentifier: "$(PRODUCT_BUNDLE_IDENTIFIER)",
    CFBundleInfoDictionaryVersion: "6.0",
    CFBundleName: "$(PRODUCT_NAME)",
    CFBundlePackageType: "XPC!",
    // The App Store requires the versions of the containing app.
    CFBundleShortVersionString: config.version ?? "1.0.0",
    CFBundleVersion: config.ios?.buildNumber ?? "1",
    NSExtension: {
      NSExtensionPointIdentifier: "com.apple.callkit.call-directory",
      NSExtensionPrincipalClass: "$(PRODUCT_MODULE_NAME).CallDirectoryHandler",
    },
    RingwellAppGroup: getAppGroup(config),
  };
}

const withExtensionFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, TARGET_NAME);
      mkdirSync(outputDirectory, { recursive: true });
      for (const sourcePath of SOURCE_PATHS) {
        copyFileSync(
          path.join(projectRoot, sourcePath),
          path.join(outputDirectory, path.basename(sourcePath)),
        );
      }
      writeFileSync(
        path.join(outputDirectory, `${TARGET_NAME}-Info.plist`),
        plist.build(createInfoPlist(modConfig)),
      );
      writeFileSync(
        path.join(outputDirectory, `${TARGET_NAME}.entitlements`),
        plist.build({ [APP_GROUPS_KEY]: [getAppGroup(modConfig)] }),
      );
      return modConfig;
    },
  ]);

const withAppGroupEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    const groups = (modConfig.modResults[APP_GROUPS_KEY] ?? []) as string[];
    modConfig.modResults[APP_GROUPS_KEY] = [...new Set([...groups, getAppGroup(modConfig)])];
    return modConfig;
  });

const withAppGroupName: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RingwellAppGroup = getAppGroup(modConfig);
    return modConfig;
  });

/** Adds the extension, and the app group through which the app passes it the list. */
export const withCallDirectory: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAppGroupEntitlement,
    withAppGroupName,
    withExtensionFiles,
    [
      withExtensionTarget,
      { name: TARGET_NAME, sourceFiles: SOURCE_PATHS.map((sourcePath) => path.basename(sourcePath)) },
    ],
  ]);

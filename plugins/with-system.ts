import { AndroidConfig, withInfoPlist, withPlugins, type ConfigPlugin } from "expo/config-plugins";

import { withCallDirectory } from "./system/call-directory";

const READ_SMS = "android.permission.READ_SMS";

/** Google Play grants READ_SMS to few apps but SMS apps, so `RINGWELL_READ_SMS=false` leaves it out. */
const withSmsHistory: ConfigPlugin = (config) => {
  const setting = process.env.RINGWELL_READ_SMS ?? "true";
  if (setting === "true") return AndroidConfig.Permissions.withPermissions(config, [READ_SMS]);
  if (setting === "false") return AndroidConfig.Permissions.withBlockedPermissions(config, [READ_SMS]);
  throw new Error(`RINGWELL_READ_SMS must be "true" or "false", received "${setting}"`);
};

/** `allowBackup` covers the cloud, and expo-secure-store's rules a transfer between phones. iOS has modules/backup-exclusion. */
const withoutBackup: ConfigPlugin = (config) =>
  withPlugins({ ...config, android: { ...config.android, allowBackup: false } }, [
    ["expo-secure-store", { faceIDPermission: false }],
  ]);

/** `canOpenURL` answers only for the schemes listed here. */
const withTelQuery: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const schemes = plistConfig.modResults.LSApplicationQueriesSchemes ?? [];
    plistConfig.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, "tel"])];
    return plistConfig;
  });

/** Android's services, activities and other permissions are in the manifest of modules/telecom. */
export const withSystem: ConfigPlugin = (config) =>
  withPlugins(config, [
    withSmsHistory,
    withoutBackup,
    withTelQuery,
    withCallDirectory,
    "expo-background-task",
  ]);

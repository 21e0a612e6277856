import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

/** CallKit requires `voip`, and a call's audio continues in the background with `audio`. */
const CALL_BACKGROUND_MODES = ["audio", "voip"];

const withCallBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const existingModes = plistConfig.modResults.UIBackgroundModes ?? [];
    plistConfig.modResults.UIBackgroundModes = [...new Set([...existingModes, ...CALL_BACKGROUND_MODES])];
    return plistConfig;
  });

/** Home Wi-Fi calling reads the network's name. */
const withWifiNameAccess: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    entitlementsConfig.modResults["com.apple.developer.networking.wifi-info"] = true;
    return entitlementsConfig;
  });

/** Android's permissions and services are in the manifest of modules/voip. */
export const withOperator: ConfigPlugin = (config) => withWifiNameAccess(withCallBackgroundModes(config));

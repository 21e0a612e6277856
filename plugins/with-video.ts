import withWebRtc from "@config-plugins/react-native-webrtc";
import { AndroidConfig, withInfoPlist, withPlugins, type ConfigPlugin } from "expo/config-plugins";

const cameraPermission = "Ringwell uses the camera for your video calls.";

/** iOS prompts for this permission when WebRTC tries a peer's local address. */
const withLocalNetworkDescription: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSLocalNetworkUsageDescription =
      "Ringwell connects your video calls directly when both phones are on the same network.";
    return plistConfig;
  });

export const withVideo: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withWebRtc, { cameraPermission }],
    withLocalNetworkDescription,
    // The scanner links Google's ML Kit. Android leaves it out only if package.json builds expo-camera from source.
    ["expo-camera", { cameraPermission, barcodeScannerEnabled: false }],
    // The WebRTC plugin requests the overlay permission, which Ringwell does not use.
    [AndroidConfig.Permissions.withBlockedPermissions, ["android.permission.SYSTEM_ALERT_WINDOW"]],
  ]);

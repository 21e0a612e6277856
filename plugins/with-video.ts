import withWebRtc from "@config-plugins/react-native-webrtc";
import { AndroidConfig, withPlugins, type ConfigPlugin } from "expo/config-plugins";

const cameraPermission = "Ringwell uses the camera for your video calls.";

export const withVideo: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withWebRtc, { cameraPermission }],
    // The scanner links Google's ML Kit. Android leaves it out only if package.json builds expo-camera from source.
    ["expo-camera", { cameraPermission, barcodeScannerEnabled: false }],
    // The WebRTC plugin asks to draw over other apps, which Ringwell never does.
    [AndroidConfig.Permissions.withBlockedPermissions, ["android.permission.SYSTEM_ALERT_WINDOW"]],
  ]);

import withWebRtc from "@config-plugins/react-native-webrtc";
import { AndroidConfig, type ConfigPlugin } from "expo/config-plugins";

export const withVideo: ConfigPlugin = (config) => {
  const configWithWebRtc = withWebRtc(config, {
    cameraPermission: "Ringwell uses the camera for your video calls.",
  });
  // The WebRTC plugin asks to draw over other apps, which Ringwell never does.
  return AndroidConfig.Permissions.withBlockedPermissions(configWithWebRtc, [
    "android.permission.SYSTEM_ALERT_WINDOW",
  ]);
};

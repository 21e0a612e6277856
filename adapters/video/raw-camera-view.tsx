import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

import type { RawCameraViewProps } from "@/lib/services/camera";

export function NativeRawCameraView({ facing, accessibilityLabel, onError }: RawCameraViewProps) {
  return (
    <CameraView
      accessible
      accessibilityLabel={accessibilityLabel}
      facing={facing === "user" ? "front" : "back"}
      mute
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

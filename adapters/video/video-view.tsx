import { StyleSheet } from "react-native";
import { RTCView } from "react-native-webrtc";

import type { VideoViewProps } from "@/lib/services/camera";

import { toNativeStream } from "./web-rtc";

export function NativeVideoView({ stream, accessibilityLabel, isMirrored, isOverlay }: VideoViewProps) {
  return (
    <RTCView
      accessible
      accessibilityLabel={accessibilityLabel}
      streamURL={toNativeStream(stream).toURL()}
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}

import { View } from "react-native";

import type { ClipViewProps } from "@/lib/services/today-services";

export function FakeClipView({ url, isInterrupted }: ClipViewProps) {
  return <View accessibilityLabel={`${isInterrupted ? "Paused" : "Playing"} ${url}`} />;
}

import { View } from "react-native";

import type { ClipViewProps } from "@/lib/services/today-services";

export function FakeClipView({ url, isPaused }: ClipViewProps) {
  return <View accessibilityLabel={`${isPaused ? "Paused" : "Playing"} ${url}`} />;
}

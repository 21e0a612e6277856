import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";
import { cn } from "@/lib/styles/cn";

function PulsingRing() {
  const scale = useSharedValue(0.82);
  useEffect(() => scale.set(withRepeat(withTiming(1, { duration: 900 }), -1, true)), [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[{ position: "absolute" }, style]}>
      <View className="h-28 w-28 rounded-full bg-primary-tint" />
    </Animated.View>
  );
}

export function MicrophoneIndicator({ isListening }: { isListening: boolean }) {
  return (
    <View aria-hidden className="h-28 w-28 items-center justify-center">
      {isListening && <PulsingRing />}
      <View
        className={cn(
          "h-[72px] w-[72px] items-center justify-center rounded-full",
          isListening ? "bg-primary" : "bg-muted-tint",
        )}
      >
        <Icon name={isListening ? "mic" : "mic-off"} size={34} color={isListening ? "on-fill" : "muted"} />
      </View>
    </View>
  );
}

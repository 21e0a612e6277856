import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { cn } from "@/lib/styles/cn";

/** Pulses its `SkeletonBlock` children, and announces that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={style}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={cn("rounded-full bg-muted-tint", className)} />;
}

/** The shape of a list of `ListRow`s. */
export function ListSkeleton({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[68px] flex-row items-center gap-3 px-5">
          <SkeletonBlock className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className={cn("h-3.5", index % 2 === 0 ? "w-3/5" : "w-2/5")} />
            <SkeletonBlock className="h-2.5 w-1/3" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

/** The shape of a form of `TextField`s. */
export function FormSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} className="gap-2 px-4 pt-5">
          <SkeletonBlock className="h-3 w-1/4" />
          <SkeletonBlock className="h-[52px] rounded-xl" />
        </View>
      ))}
    </Skeleton>
  );
}

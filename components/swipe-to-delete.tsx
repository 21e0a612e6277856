import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 120;

interface SwipeToDeleteProps {
  /** Identifies the row, whose view a list recycles. */
  itemKey: string;
  onDelete(): void;
  children: ReactNode;
}

/** Deletes on a long swipe to the left. The row must also offer deletion as an accessibility action. */
export function SwipeToDelete({ itemKey, onDelete, children }: SwipeToDeleteProps) {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  useEffect(() => offset.set(0), [itemKey, offset]);

  const pan = Gesture.Pan()
    .withTestId(`swipe-${itemKey}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offset.set(withTiming(0, undefined, () => scheduleOnRN(setIsSwiping, false)));
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {isSwiping && (
        <View className="absolute inset-0 flex-row items-center justify-end gap-2 bg-danger pr-5">
          <Icon name="delete" color="on-fill" />
          <Text color="on-fill" className="font-semibold">
            Delete
          </Text>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slide}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

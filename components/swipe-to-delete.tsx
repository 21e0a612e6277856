import { createContext, use, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore, useStore, type StoreApi } from "zustand";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 120;

interface SwipeState {
  /** The row under the finger. */
  touchedRow: { key: string; onDelete(): void } | null;
  swipedKey: string | null;
  offset: SharedValue<number>;
}

const SwipeContext = createContext<StoreApi<SwipeState> | null>(null);

/** Lets a long swipe to the left delete a `SwipeableRow`. One gesture serves the list, because one per row slows its rendering. */
export function SwipeToDeleteList({ children }: { children: ReactNode }) {
  const offset = useSharedValue(0);
  const [store] = useState(() =>
    createStore<SwipeState>(() => ({ touchedRow: null, swipedKey: null, offset })),
  );

  const startSwipe = () => store.setState(({ touchedRow }) => ({ swipedKey: touchedRow?.key ?? null }));
  const finishSwipe = () => store.setState({ swipedKey: null });
  const deleteRow = () => store.getState().touchedRow?.onDelete();

  const pan = Gesture.Pan()
    .withTestId("swipe-to-delete")
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(startSwipe))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETE_DISTANCE) scheduleOnRN(deleteRow);
      offset.set(withTiming(0, undefined, (isFinished) => isFinished && scheduleOnRN(finishSwipe)));
    });

  function clearTouchedRow(): boolean {
    store.setState({ touchedRow: null });
    return false;
  }

  return (
    <SwipeContext value={store}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View className="flex-1" collapsable={false} onStartShouldSetResponderCapture={clearTouchedRow}>
          {children}
        </View>
      </GestureDetector>
    </SwipeContext>
  );
}

/** Covers a row with a copy that follows the finger. */
function SlidingCover({ offset, children }: { offset: SharedValue<number>; children: ReactNode }) {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View aria-hidden className="absolute inset-0 bg-danger">
      <View className="absolute inset-0 flex-row items-center justify-end gap-2 pr-5">
        <Icon name="delete" color="on-fill" />
        <Text color="on-fill" className="font-semibold">
          Delete
        </Text>
      </View>
      <Animated.View style={slide}>{children}</Animated.View>
    </View>
  );
}

interface SwipeableRowProps {
  itemKey: string;
  onDelete(): void;
  children: ReactNode;
}

/** The row must also offer deletion as an accessibility action. */
export function SwipeableRow({ itemKey, onDelete, children }: SwipeableRowProps) {
  const store = use(SwipeContext);
  if (!store) throw new Error("SwipeableRow must be rendered inside SwipeToDeleteList");
  const offset = useStore(store, (state) => (state.swipedKey === itemKey ? state.offset : null));

  function markAsTouched(): boolean {
    store?.setState({ touchedRow: { key: itemKey, onDelete } });
    return false;
  }

  return (
    <View testID={`row-${itemKey}`} onStartShouldSetResponderCapture={markAsTouched}>
      {children}
      {offset && <SlidingCover offset={offset}>{children}</SlidingCover>}
    </View>
  );
}

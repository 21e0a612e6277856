import { useState } from "react";
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from "react-native";

import { Text } from "@/components/ui/text";
import { playKeyHaptic } from "@/lib/device/haptics";

const LETTER_HEIGHT = 16;
const PREVIEW_SIZE = 56;

interface AlphabetIndexProps {
  letters: string[];
  onSelect(letter: string): void;
}

/** A rail of initials to tap or drag along. On a short screen it draws fewer, and a drag still reaches each one. */
export function AlphabetIndex({ letters, onSelect }: AlphabetIndexProps) {
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const stride = Math.max(1, Math.ceil((letters.length * LETTER_HEIGHT) / availableHeight));
  const visibleLetters = letters.filter((_, index) => index % stride === 0);
  const stepHeight = (visibleLetters.length * LETTER_HEIGHT) / letters.length;

  function selectIndex(index: number) {
    const letter = letters[index];
    if (letter === undefined || (isDragging && index === selectedIndex)) return;
    setSelectedIndex(index);
    onSelect(letter);
    playKeyHaptic();
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    selectIndex(Math.floor(nativeEvent.locationY / stepHeight));
    setIsDragging(true);
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1));
  }

  return (
    <View
      className="w-7 justify-center"
      onLayout={({ nativeEvent }) => setAvailableHeight(Math.max(LETTER_HEIGHT, nativeEvent.layout.height))}
    >
      <View
        accessible
        role="slider"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={letters.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={letters[selectedIndex]}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={handleAction}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
      >
        <View className="pointer-events-none select-none items-center">
          {visibleLetters.map((letter) => (
            <Text
              key={letter}
              variant="caption"
              color="primary"
              allowFontScaling={false}
              className="font-semibold"
            >
              {letter}
            </Text>
          ))}
          {isDragging && (
            <View
              className="absolute right-12 items-center justify-center rounded-full bg-primary"
              style={{
                width: PREVIEW_SIZE,
                height: PREVIEW_SIZE,
                top: (selectedIndex + 0.5) * stepHeight - PREVIEW_SIZE / 2,
              }}
            >
              <Text variant="headline" color="on-fill" allowFontScaling={false}>
                {letters[selectedIndex]}
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

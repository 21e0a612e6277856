import type { ReactNode } from "react";
import { Pressable, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { playKeyHaptic } from "@/lib/device/haptics";

const MIN_COLUMN_WIDTH = 64;
const KEY_ROWS = ["123", "456", "789", "*0#"];
const KEY_CAPTIONS: Record<string, string> = {
  2: "ABC",
  3: "DEF",
  4: "GHI",
  5: "JKL",
  6: "MNO",
  7: "PQRS",
  8: "TUV",
  9: "WXYZ",
  0: "+",
};
const KEY_LABELS: Record<string, string> = { "*": "Star", "#": "Pound" };

interface DialPadProps {
  keySize: number;
  keyStyle: ViewStyle;
  digitColor: string;
  captionColor: string;
  showsVoicemail?: boolean;
  onPress(digit: string): void;
  onLongPress?(digit: string): void;
}

/** Aligns three controls with the columns of a `DialPad`. */
export function DialPadRow({ keySize, children }: { keySize: number; children: ReactNode[] }) {
  return (
    <View className="flex-row items-center justify-center gap-6">
      {children.map((child, index) => (
        <View key={index} className="items-center" style={{ width: Math.max(MIN_COLUMN_WIDTH, keySize) }}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function DialPad({
  keySize,
  keyStyle,
  digitColor,
  captionColor,
  showsVoicemail,
  onPress,
  onLongPress,
}: DialPadProps) {
  const fontSize = Math.round(keySize * 0.42);

  function renderKey(digit: string) {
    return (
      <Pressable
        key={digit}
        role="button"
        aria-label={KEY_LABELS[digit] ?? digit}
        onPressIn={playKeyHaptic}
        onPress={() => onPress(digit)}
        onLongPress={onLongPress && (() => onLongPress(digit))}
        hitSlop={{ left: 12, right: 12 }}
        className="active:opacity-50"
      >
        <View
          className="items-center justify-center"
          style={[{ width: keySize, height: keySize, borderRadius: keySize / 2 }, keyStyle]}
        >
          <Text
            allowFontScaling={false}
            className="font-light"
            style={{ color: digitColor, fontSize, lineHeight: fontSize * 1.15 }}
          >
            {digit}
          </Text>
          <View className="h-3 justify-center">
            {digit === "1" && showsVoicemail && (
              <Icon name="voicemail" size={13} customColor={captionColor} />
            )}
            {KEY_CAPTIONS[digit] && (
              <Text
                allowFontScaling={false}
                className="text-[10px] font-semibold leading-3 tracking-widest"
                style={{ color: captionColor }}
              >
                {KEY_CAPTIONS[digit]}
              </Text>
            )}
          </View>
        </View>
      </Pressable>
    );
  }

  return (
    <View style={{ gap: Math.round(keySize / 8) }}>
      {KEY_ROWS.map((digits) => (
        <DialPadRow key={digits} keySize={keySize}>
          {[...digits].map(renderKey)}
        </DialPadRow>
      ))}
    </View>
  );
}

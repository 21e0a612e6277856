import NativeSlider from "@react-native-community/slider";

import { usePalette } from "@/hooks/use-palette";

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Set on a background that is dark in both colour schemes. */
  isOnDark?: boolean;
  /** Called while the thumb moves. */
  onChange(value: number): void;
  /** Called when the thumb is released. */
  onCommit?(value: number): void;
}

export function Slider({ label, value, min, max, step = 1, isOnDark, onChange, onCommit }: SliderProps) {
  const palette = usePalette();
  const fillColor = isOnDark ? palette.white : palette.primary;
  return (
    <NativeSlider
      aria-label={label}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={fillColor}
      maximumTrackTintColor={isOnDark ? `${palette.white}59` : palette["muted-tint"]}
      thumbTintColor={fillColor}
      style={{ height: 48 }}
    />
  );
}

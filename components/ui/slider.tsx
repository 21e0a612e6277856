import NativeSlider from "@react-native-community/slider";

import { usePalette } from "@/hooks/use-palette";

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Called while the thumb moves. */
  onChange(value: number): void;
  /** Called when the thumb is released. */
  onCommit?(value: number): void;
}

export function Slider({ label, value, min, max, step = 1, onChange, onCommit }: SliderProps) {
  const palette = usePalette();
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
      minimumTrackTintColor={palette.primary}
      maximumTrackTintColor={palette["muted-tint"]}
      thumbTintColor={palette.primary}
      style={{ height: 48 }}
    />
  );
}

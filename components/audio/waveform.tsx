import { View } from "react-native";

import { cn } from "@/lib/styles/cn";

export const WAVEFORM_BAR_COUNT = 44;

const MIN_BAR_HEIGHT = 3;

interface WaveformProps {
  /** From 0 to 1, one for each bar. */
  levels: number[];
  /** How many of the first bars are coloured. */
  activeCount: number;
  height?: number;
}

export function Waveform({ levels, activeCount, height = 40 }: WaveformProps) {
  return (
    <View aria-hidden className="flex-row items-center justify-between" style={{ height }}>
      {levels.map((level, index) => (
        <View
          key={index}
          className={cn("w-[3px] rounded-full", index < activeCount ? "bg-primary" : "bg-muted opacity-40")}
          style={{ height: MIN_BAR_HEIGHT + level * (height - MIN_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}

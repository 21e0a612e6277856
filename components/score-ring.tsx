import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/tokens";
import { usePalette } from "@/hooks/use-palette";

const SIZE = 64;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** A spam score from 0 to 100. */
export function ScoreRing({ score, tone }: { score: number; tone: Tone }) {
  const palette = usePalette();
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };
  return (
    <View
      accessible
      role="img"
      aria-label={`Spam score ${score} of 100`}
      className="h-16 w-16 items-center justify-center"
    >
      <View className="absolute" style={{ transform: [{ rotate: "-90deg" }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={palette[`${tone}-tint`]} />
          {score > 0 && (
            <Circle
              {...circle}
              stroke={palette[tone]}
              strokeLinecap="round"
              strokeDasharray={`${(CIRCUMFERENCE * score) / 100} ${CIRCUMFERENCE}`}
            />
          )}
        </Svg>
      </View>
      <Text variant="title" color={tone} allowFontScaling={false}>
        {score}
      </Text>
    </View>
  );
}

import { View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { usePalette } from "@/hooks/use-palette";

import { Icon } from "./icon";

/** An icon on a tile inside ringing waves: the picture of an empty state. */
export function Illustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const palette = usePalette();
  const tint = palette[`${tone}-tint`];
  return (
    <View aria-hidden className="h-40 w-40 items-center justify-center">
      <View className="absolute">
        <Svg width={160} height={160}>
          <Circle
            cx={80}
            cy={80}
            r={76}
            stroke={tint}
            strokeWidth={2}
            strokeDasharray="2 8"
            strokeLinecap="round"
            fill="none"
          />
          <Circle cx={80} cy={80} r={60} fill={tint} />
          <Rect
            x={46}
            y={46}
            width={68}
            height={68}
            rx={20}
            fill={palette.surface}
            transform="rotate(-8 80 80)"
          />
          <Circle cx={136} cy={30} r={7} fill={palette[tone]} opacity={0.85} />
          <Circle cx={14} cy={116} r={5} fill={palette[tone]} opacity={0.45} />
          <Circle cx={126} cy={140} r={3} fill={palette[tone]} opacity={0.6} />
        </Svg>
      </View>
      <View>
        <Icon name={icon} size={36} color={tone} />
      </View>
    </View>
  );
}

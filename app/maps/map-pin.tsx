import { View } from "react-native";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";

import { FIXED_COLORS } from "@/constants/tokens";
import type { Point } from "@/lib/maps/projection";

const PIN_WIDTH = 36;
const PIN_HEIGHT = 48;
const PIN_TIP_Y = 44;

/** A pin whose tip is at `point`. */
export function MapPin({ point }: { point: Point }) {
  return (
    <View
      testID="map-pin"
      className="pointer-events-none absolute"
      style={{ left: point.x - PIN_WIDTH / 2, top: point.y - PIN_TIP_Y }}
    >
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
        <Ellipse cx={18} cy={PIN_TIP_Y} rx={6} ry={2.5} fill={FIXED_COLORS.ink} opacity={0.25} />
        <Path
          d="M18 44C14 35 3 28 3 17a15 15 0 0 1 30 0c0 11-11 18-15 27z"
          fill={FIXED_COLORS.end}
          stroke={FIXED_COLORS.white}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={18} cy={17} r={5.5} fill={FIXED_COLORS.white} />
      </Svg>
    </View>
  );
}

import { View } from "react-native";

import { getScrimColor } from "@/lib/themes/scrim";

/** Darkens or lightens the picture behind it, so that text in `textColor` is readable. */
export function Scrim({ textColor, opacity }: { textColor: string; opacity: number }) {
  return (
    <View
      className="pointer-events-none absolute inset-0"
      style={{ backgroundColor: getScrimColor(textColor), opacity }}
    />
  );
}

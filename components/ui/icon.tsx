import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/tokens";
import { usePalette } from "@/hooks/use-palette";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that is not a token, such as a call theme's. */
  customColor?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 24, color = "foreground", customColor }: IconProps) {
  const palette = usePalette();
  return <MaterialIcons name={name} size={size} color={customColor ?? palette[color]} aria-hidden />;
}

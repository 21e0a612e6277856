import { useColorScheme } from "react-native";

import { FIXED_COLORS, PALETTES, type ColorName } from "@/constants/tokens";

const LIGHT_COLORS = { ...PALETTES.light, ...FIXED_COLORS };
const DARK_COLORS = { ...PALETTES.dark, ...FIXED_COLORS };

/** Colour values for props that take no class name, such as an SVG fill. */
export function usePalette(): Record<ColorName, string> {
  return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}

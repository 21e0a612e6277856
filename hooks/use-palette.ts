import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import { FIXED_COLORS, PALETTES, type ColorName } from "@/constants/tokens";

const LIGHT_COLORS = { ...PALETTES.light, ...FIXED_COLORS };
const DARK_COLORS = { ...PALETTES.dark, ...FIXED_COLORS };

function subscribeToColorScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Colour values for props that take no class name, such as an SVG fill. */
export function usePalette(): Record<ColorName, string> {
  const colorScheme = useSyncExternalStore(subscribeToColorScheme, Appearance.getColorScheme);
  return colorScheme === "dark" ? DARK_COLORS : LIGHT_COLORS;
}

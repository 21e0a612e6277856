import { useWindowDimensions } from "react-native";

/** In units of unscaled text. */
const MIN_WIDE_LAYOUT_WIDTH = 360;

/** True where a row has no room for a second column of text, because of the window's width or large text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
}

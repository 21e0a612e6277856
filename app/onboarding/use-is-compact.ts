import { useWindowDimensions } from "react-native";

import { useIsShortScreen } from "@/hooks/use-is-short-screen";

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True if the explanation needs the picture's space, because the screen is short or the text is large. */
export function useIsCompact(): boolean {
  const { fontScale } = useWindowDimensions();
  return useIsShortScreen() || fontScale > MAX_REGULAR_FONT_SCALE;
}

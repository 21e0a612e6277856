import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** What the full layout of the incoming screen needs, and the part of it that is text. */
const FULL_LAYOUT_HEIGHT = 720;
const TEXT_HEIGHT = 170;
/** The limit of `CallText`. */
const MAX_FONT_SCALE = 1.3;

/** True where the screens that never scroll need their compact layout. System bars and large text count. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textGrowth = TEXT_HEIGHT * (Math.min(fontScale, MAX_FONT_SCALE) - 1);
  return height - top - bottom < FULL_LAYOUT_HEIGHT + textGrowth;
}

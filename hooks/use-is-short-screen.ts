import { useWindowDimensions } from "react-native";

const SHORT_SCREEN_HEIGHT = 720;

/** True where the screens that never scroll need their compact layout. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

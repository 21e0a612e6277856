import { useNavigation } from "@react-navigation/native";

import { useDialer } from "@/hooks/use-dialer";
import type { Caller } from "@/lib/callers/caller";

export const ROW_HEIGHT = 68;
/** The largest scale at which a row's two lines fit in `ROW_HEIGHT`. */
export const MAX_ROW_FONT_SCALE = 1.25;

/** Returns a function that gives the `CallerRow` props that all rows above the dial pad share. */
export function useRowProps() {
  const navigation = useNavigation();
  const dialNumber = useDialer();
  return (caller: Caller) => ({
    caller,
    maxFontSizeMultiplier: MAX_ROW_FONT_SCALE,
    onCall: () => dialNumber(caller.dialString),
    onPress: () => navigation.navigate("NumberDetail", { dialString: caller.dialString }),
  });
}

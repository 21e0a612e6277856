import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { useIsShortScreen } from "@/hooks/use-is-short-screen";

test.each([
  { height: 844, barHeight: 40, fontScale: 1, expected: false },
  { height: 740, barHeight: 36, fontScale: 1, expected: true },
  { height: 844, barHeight: 40, fontScale: 2, expected: true },
])(
  "returns $expected at height $height, with bars of $barHeight and font scale $fontScale",
  ({ height, barHeight, fontScale, expected }) => {
    Dimensions.set({ window: { width: 390, height, scale: 3, fontScale } });
    const insets = { top: barHeight, bottom: barHeight, left: 0, right: 0 };

    const { result } = renderHook(useIsShortScreen, {
      wrapper: ({ children }) => <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>,
    });

    expect(result.current).toBe(expected);
  },
);

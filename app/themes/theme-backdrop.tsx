import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";

import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { CallTheme } from "@/lib/themes/call-theme";
import { getScrimColor, isLightColor } from "@/lib/themes/scrim";

import { Scrim } from "./scrim";

/** Keeps the picture's details from competing with the controls that cover it. */
const IN_CALL_BLUR_RADIUS = 14;

/** A blur fades the edges of the picture, so they are moved off the screen. */
const BLURRED_IMAGE_STYLE = { position: "absolute", inset: -2 * IN_CALL_BLUR_RADIUS } as const;

/** Fills the screen with the theme's picture. */
export function ThemeBackdrop({ theme, isRinging }: { theme: CallTheme; isRinging: boolean }) {
  // On a short screen, the text of a ringing call reaches the middle too.
  const isMiddleFree = !useIsShortScreen() && isRinging;
  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      style={{ backgroundColor: getScrimColor(theme.textColor) }}
    >
      <StatusBar style={isLightColor(theme.textColor) ? "light" : "dark"} />
      <Image
        testID="theme-image"
        source={theme.image}
        blurRadius={isRinging ? 0 : IN_CALL_BLUR_RADIUS}
        cachePolicy="memory"
        priority="high"
        style={isRinging ? StyleSheet.absoluteFill : BLURRED_IMAGE_STYLE}
      />
      <Scrim
        textColor={theme.textColor}
        opacity={isMiddleFree ? theme.ringingScrimOpacity : theme.scrimOpacity}
      />
    </View>
  );
}

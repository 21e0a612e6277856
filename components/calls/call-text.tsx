import { StyleSheet } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";

import { useCallStyle } from "./call-style";

/** Text in the call theme's colour. Call screens never scroll, so its scaling is capped. */
export function CallText({ style, ...props }: Omit<TextProps, "color">) {
  const { textColor } = useCallStyle();
  return (
    <Text maxFontSizeMultiplier={1.3} style={StyleSheet.flatten([{ color: textColor }, style])} {...props} />
  );
}

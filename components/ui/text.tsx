import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { cn } from "@/lib/styles/cn";

const VARIANT_CLASSES = {
  display: "text-display font-light",
  headline: "text-headline font-bold",
  title: "text-title font-bold",
  label: "text-label font-medium",
  body: "text-body",
  detail: "text-detail",
  caption: "text-caption",
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  muted: "text-muted",
  primary: "text-primary",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
  white: "text-white",
  "on-fill": "text-on-fill",
};

const TABULAR_DIGITS: TextStyle = { fontVariant: ["tabular-nums"] };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: keyof typeof COLOR_CLASSES;
  /** For timers and counters, whose width must not change. The `tabular-nums` class has no effect on a phone. */
  hasTabularDigits?: boolean;
}

export function Text({
  variant = "body",
  color = "foreground",
  hasTabularDigits,
  className,
  style,
  ...props
}: TextProps) {
  const textStyle = hasTabularDigits ? StyleSheet.flatten([TABULAR_DIGITS, style]) : style;
  return (
    <NativeText
      className={cn(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      style={textStyle}
      {...props}
    />
  );
}

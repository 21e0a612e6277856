import { ActivityIndicator, Pressable } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { usePalette } from "@/hooks/use-palette";
import { cn } from "@/lib/styles/cn";

import { Icon } from "./icon";
import { Text } from "./text";
import { FILL_CLASSES, TINT_CLASSES } from "./tone-classes";

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: "filled" | "tinted" | "plain";
  tone?: Tone;
  icon?: IconName;
  /** An inline action, such as "Allow" at the end of a row. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  tone = "primary",
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const color = variant === "filled" ? "on-fill" : tone;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      hitSlop={isCompact ? 4 : 0}
      className={cn(
        "flex-row items-center justify-center gap-2 active:opacity-70",
        isCompact ? "min-h-10 rounded-full px-3" : "min-h-[52px] rounded-2xl px-5 py-2",
        variant === "filled" && FILL_CLASSES[tone],
        variant === "tinted" && TINT_CLASSES[tone],
        isDisabled && "opacity-40",
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={palette[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <Text
        variant={isCompact ? "body" : "label"}
        color={color}
        className="shrink text-center font-semibold"
        maxFontSizeMultiplier={isCompact ? 1.4 : undefined}
      >
        {label}
      </Text>
    </Pressable>
  );
}

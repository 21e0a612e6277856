import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View, type PressableProps } from "react-native";

import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { cn } from "@/lib/styles/cn";

import { Text } from "./text";

const NO_BREAK_SPACE = "\u00A0";
const SUBTITLE_LINE_HEIGHT = 18;

interface ListRowProps extends Pick<
  PressableProps,
  "onPress" | "onLongPress" | "accessibilityActions" | "onAccessibilityAction"
> {
  leading: ReactNode;
  title: ReactNode;
  /** Stays beside the title, also a truncated one: a count or a small icon. */
  titleSuffix?: ReactNode;
  /** Follows the title, and moves to the next line rather than truncate it. */
  badge?: ReactNode;
  /** Precedes the first line of the subtitle: a small icon. */
  subtitlePrefix?: ReactNode;
  subtitle?: ReactNode;
  /** A time or a distance. On a narrow screen it ends the subtitle. */
  meta?: string;
  /** A control beside the pressable part of the row, usually an `IconButton`. */
  action?: ReactNode;
  accessibilityLabel?: string;
  /** Caps the title and the subtitle, and keeps each to one line, on a screen that does not scroll. */
  maxFontSizeMultiplier?: number;
  className?: string;
}

/** A row of a full-width list. */
export function ListRow({
  leading,
  title,
  titleSuffix,
  badge,
  subtitlePrefix,
  subtitle,
  meta,
  action,
  accessibilityLabel,
  maxFontSizeMultiplier,
  className,
  ...handlers
}: ListRowProps) {
  const isNarrow = useIsNarrowScreen();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier ?? Infinity);
  const canWrap = isNarrow && maxFontSizeMultiplier === undefined;
  const isMetaInSubtitle = isNarrow && Boolean(subtitle && meta);
  const titleLine = (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Text
        variant="label"
        numberOfLines={canWrap ? 2 : 1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="min-w-0 shrink"
      >
        {title}
      </Text>
      {titleSuffix}
    </View>
  );
  return (
    <View className={cn("flex-row items-center bg-background", action ? "pr-2" : "pr-5", className)}>
      <Pressable
        role={handlers.onPress ? "button" : undefined}
        disabled={!handlers.onPress}
        aria-label={accessibilityLabel}
        className="min-h-[68px] flex-1 flex-row items-center gap-3 py-2 pl-5 active:opacity-60"
        {...handlers}
      >
        {leading}
        <View className="flex-1 gap-0.5">
          {badge ? (
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              {titleLine}
              {badge}
            </View>
          ) : (
            titleLine
          )}
          {subtitle ? (
            <View className="flex-row items-start gap-1">
              {subtitlePrefix ? (
                <View className="justify-center" style={{ height: SUBTITLE_LINE_HEIGHT * fontScale }}>
                  {subtitlePrefix}
                </View>
              ) : null}
              <Text
                variant="detail"
                color="muted"
                numberOfLines={canWrap ? 3 : 1}
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                className="min-w-0 shrink"
              >
                {subtitle}
                {isMetaInSubtitle && ` · ${meta?.replace(/\s/g, NO_BREAK_SPACE)}`}
              </Text>
            </View>
          ) : null}
        </View>
        {meta && !isMetaInSubtitle ? (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {meta}
          </Text>
        ) : null}
      </Pressable>
      {action}
    </View>
  );
}

import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import { cn } from "@/lib/styles/cn";

import { useCallStyle } from "./call-style";
import { CallText } from "./call-text";

const PILL_CLASSES = "flex-row items-center gap-2 rounded-full border";

interface CallPillProps {
  icon: IconName;
  label: string;
  /** Makes the pill a button. */
  onPress?(): void;
}

/** A translucent label or secondary action on a call screen. */
export function CallPill({ icon, label, onPress }: CallPillProps) {
  const { textColor, inverseColor, glass } = useCallStyle();
  // Pills lie on the part of a theme's picture that has no scrim, so they bring their own.
  const style = { ...glass, backgroundColor: `${inverseColor}A6` };
  const content = (
    <>
      <Icon name={icon} size={onPress ? 20 : 16} customColor={textColor} />
      <CallText variant="detail" className="shrink font-semibold" numberOfLines={2}>
        {label}
      </CallText>
    </>
  );
  if (!onPress) {
    return (
      <View className={cn(PILL_CLASSES, "max-w-full px-3.5 py-1.5")} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={cn(PILL_CLASSES, "min-h-12 px-4 active:opacity-60")}
      style={style}
    >
      {content}
    </Pressable>
  );
}

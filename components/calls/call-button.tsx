import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import { FIXED_COLORS } from "@/constants/tokens";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { playActionHaptic } from "@/lib/device/haptics";
import { cn } from "@/lib/styles/cn";

import { useCallStyle } from "./call-style";
import { CallText } from "./call-text";

interface CallButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** A solid answer or end button. Otherwise the button is translucent. */
  fill?: "answer" | "end";
  /** Makes the button a toggle. */
  isOn?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but still reports presses, so that the handler can explain why. */
  isDimmed?: boolean;
  hidesLabel?: boolean;
  size?: number;
}

export function useCallButtonSize(): number {
  return useIsShortScreen() ? 56 : 72;
}

/** A control of the call screens, in the call theme's colour and shape. */
export function CallButton({
  icon,
  label,
  onPress,
  fill,
  isOn,
  isDisabled,
  isDimmed,
  hidesLabel,
  size,
}: CallButtonProps) {
  const { textColor, inverseColor, glass, radiusRatio } = useCallStyle();
  const defaultSize = useCallButtonSize();
  const diameter = size ?? defaultSize;
  const toggleColors = isOn
    ? { background: textColor, icon: inverseColor }
    : { background: glass.backgroundColor, icon: textColor };
  const colors = fill ? { background: FIXED_COLORS[fill], icon: FIXED_COLORS.white } : toggleColors;

  function handlePress() {
    playActionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      className={cn("items-center gap-2 active:opacity-70", !hidesLabel && "w-[88px]")}
    >
      <View
        className={cn("items-center justify-center", (isDisabled || isDimmed) && "opacity-40")}
        style={{
          width: diameter,
          height: diameter,
          borderRadius: diameter * radiusRatio,
          backgroundColor: colors.background,
          boxShadow: fill && `0 6px 18px ${colors.background}59`,
        }}
      >
        <Icon name={icon} size={Math.round(diameter * (fill ? 0.44 : 0.39))} customColor={colors.icon} />
      </View>
      {!hidesLabel && (
        <CallText variant="detail" className="font-semibold" numberOfLines={1}>
          {label}
        </CallText>
      )}
    </Pressable>
  );
}

import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { cn } from "@/lib/styles/cn";

import { Icon } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES } from "./tone-classes";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = "primary", icon, className }: BadgeProps) {
  return (
    <View
      className={cn("flex-row items-center gap-1 rounded-full px-2 py-0.5", TINT_CLASSES[tone], className)}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text
        variant="caption"
        color={tone}
        className="font-bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}

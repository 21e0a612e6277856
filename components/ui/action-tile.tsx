import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";

import { Icon } from "./icon";
import { Text } from "./text";

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
}

export function ActionTile({ icon, label, onPress, tone = "primary" }: ActionTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-[68px] flex-1 items-center justify-center gap-1 rounded-2xl border border-border bg-surface px-1 py-2 active:opacity-60"
    >
      <Icon name={icon} color={tone} />
      <Text
        variant="detail"
        color={tone}
        className="font-medium"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** The main actions of a detail screen. */
export function ActionTileRow({ children }: { children: ReactNode }) {
  return <View className="mx-4 flex-row gap-2">{children}</View>;
}

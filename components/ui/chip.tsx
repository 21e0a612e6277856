import type { ReactNode } from "react";
import { Pressable, ScrollView } from "react-native";

import type { IconName } from "@/constants/icons";
import { cn } from "@/lib/styles/cn";

import { Icon } from "./icon";
import { Text } from "./text";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, icon }: ChipProps) {
  const color = isSelected ? "on-fill" : "foreground";
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={6}
      className={cn(
        "min-h-9 flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70",
        isSelected ? "border-primary bg-primary" : "border-border bg-surface",
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="detail" color={color} className="font-semibold">
        {label}
      </Text>
    </Pressable>
  );
}

/** A horizontally scrolling row of chips, aligned with the screen's side padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5 py-1.5"
    >
      {children}
    </ScrollView>
  );
}

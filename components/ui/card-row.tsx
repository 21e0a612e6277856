import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { cn } from "@/lib/styles/cn";

import { Avatar } from "./avatar";
import { Icon } from "./icon";
import { Text } from "./text";

/** With large text, a wide button moves to a second line. */
const ROW_CLASSES =
  "min-h-[60px] flex-row flex-wrap content-center items-center justify-end gap-x-3 px-4 py-2.5";

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ title, subtitle, icon, tone = "primary" }: RowContentProps) {
  return (
    <>
      {icon && (
        // Centred on a short row, and near the title of a tall one.
        <View className="max-h-24 justify-center self-stretch">
          <Avatar icon={icon} tone={tone} shape="square" size={36} />
        </View>
      )}
      <View className="min-w-[35%] flex-1">
        <Text className="font-medium">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface CardRowProps extends RowContentProps {
  /** The current value of a setting. */
  value?: string;
  /** Replaces the chevron. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a `CardSection` or a sheet. */
export function CardRow({ value, trailing, onPress, ...content }: CardRowProps) {
  const children = (
    <>
      <RowContent {...content} />
      {value ? (
        <Text color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3} className="max-w-[35%]">
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? <Icon name="chevron-right" color="muted" /> : trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{children}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={cn(ROW_CLASSES, "active:bg-muted-tint")}>
      {children}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={cn(ROW_CLASSES, "active:bg-muted-tint")}
    >
      <RowContent {...content} />
      <View
        className={cn(
          "h-8 w-[52px] justify-center rounded-full border-2",
          isOn ? "items-end border-primary bg-primary px-0.5" : "border-muted bg-muted-tint px-1.5",
          isDisabled && "opacity-40",
        )}
      >
        <View className={cn("rounded-full", isOn ? "h-6 w-6 bg-on-fill" : "h-4 w-4 bg-muted")} />
      </View>
    </Pressable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(ROW_CLASSES, "active:bg-muted-tint")}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? "radio-button-checked" : "radio-button-unchecked"}
        color={isSelected ? "primary" : "muted"}
      />
    </Pressable>
  );
}

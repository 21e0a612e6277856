import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { Pressable, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/styles/cn";
import { isLightColor } from "@/lib/themes/scrim";
import { TEXT_COLORS, type ThemeFields } from "@/lib/themes/theme-form";

function ChoiceGroup({
  label,
  className,
  children,
}: {
  label: string;
  className?: string;
  children: ReactNode;
}) {
  return (
    <View className="gap-1.5">
      <Text variant="detail" color="muted" className="font-medium">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className={cn("flex-row flex-wrap", className)}>
        {children}
      </View>
    </View>
  );
}

export function TextColorField({ control }: { control: Control<ThemeFields> }) {
  const { field } = useController({ control, name: "textColor" });
  return (
    <ChoiceGroup label="Text color">
      {TEXT_COLORS.map(({ name, value }) => {
        const isSelected = value === field.value;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            hitSlop={2}
            onPress={() => field.onChange(value)}
            className={cn(
              "h-11 w-11 rounded-full border-2 p-0.5 active:opacity-70",
              isSelected ? "border-primary" : "border-background",
            )}
          >
            <View
              className="flex-1 items-center justify-center rounded-full border border-[#80808080]"
              style={{ backgroundColor: value }}
            >
              {isSelected && <Icon name="check" size={18} color={isLightColor(value) ? "ink" : "white"} />}
            </View>
          </Pressable>
        );
      })}
    </ChoiceGroup>
  );
}

export function ButtonStyleField({ control }: { control: Control<ThemeFields> }) {
  const { field } = useController({ control, name: "buttonStyle" });
  return (
    <ChoiceGroup label="Buttons" className="gap-2">
      <Chip
        label="Round"
        icon="radio-button-unchecked"
        isSelected={field.value === "round"}
        onPress={() => field.onChange("round")}
      />
      <Chip
        label="Square"
        icon="crop-square"
        isSelected={field.value === "square"}
        onPress={() => field.onChange("square")}
      />
    </ChoiceGroup>
  );
}

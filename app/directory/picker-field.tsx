import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { cn } from "@/lib/styles/cn";

interface PickerFieldProps {
  label: string;
  icon: IconName;
  text: string;
  isEmpty: boolean;
  error?: string;
  /** Shown above the text. */
  preview?: ReactNode;
  onPress(): void;
}

/** A form field whose value is chosen on another surface. */
export function PickerField({ label, icon, text, isEmpty, error, preview, onPress }: PickerFieldProps) {
  return (
    <View className="gap-1.5">
      <Text variant="detail" color="muted" className="font-medium">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        className={cn(
          "overflow-hidden rounded-xl border bg-surface active:opacity-70",
          error ? "border-danger" : "border-border",
        )}
      >
        {preview}
        <View className="min-h-[52px] flex-row items-center gap-3 py-2 pl-4 pr-3">
          <Icon name={icon} size={20} color={isEmpty ? "muted" : "primary"} />
          <Text variant="label" color={isEmpty ? "muted" : "foreground"} className="flex-1 font-normal">
            {text}
          </Text>
          <Icon name="chevron-right" color="muted" />
        </View>
      </Pressable>
      {error && (
        <Text role="alert" variant="detail" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

import type { ReactNode } from "react";
import { TextInput, View } from "react-native";

import { cn } from "@/lib/styles/cn";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  /** Replaces the clear button. */
  trailing?: ReactNode;
  className?: string;
}

export function SearchField({ label, value, onChange, autoFocus, trailing, className }: SearchFieldProps) {
  return (
    <View
      className={cn(
        "mx-4 min-h-12 flex-row items-center rounded-full border border-border bg-surface pl-4",
        className,
      )}
    >
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        className="min-h-12 min-w-0 flex-1 px-3 text-[15px] text-foreground placeholder:text-muted"
      />
      {trailing ??
        (value !== "" && (
          <IconButton icon="close" label="Clear search" color="muted" onPress={() => onChange("")} />
        ))}
    </View>
  );
}

import { Pressable } from "react-native";

import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/tokens";
import { cn } from "@/lib/styles/cn";

import { Icon } from "./icon";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  onLongPress?(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  color,
  size,
  isDisabled,
  className,
  ...handlers
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={cn(
        "h-12 w-12 items-center justify-center rounded-full active:opacity-50",
        isDisabled && "opacity-40",
        className,
      )}
      {...handlers}
    >
      <Icon name={icon} color={color} size={size} />
    </Pressable>
  );
}

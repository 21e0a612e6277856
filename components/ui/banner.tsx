import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { cn } from "@/lib/styles/cn";

import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES } from "./tone-classes";

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  className?: string;
}

export function Banner({ icon, message, tone = "warning", action, className }: BannerProps) {
  return (
    <View
      className={cn(
        "mx-4 min-h-10 flex-row flex-wrap content-center items-center justify-end gap-x-2 rounded-xl pl-3 pr-1",
        TINT_CLASSES[tone],
        className,
      )}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="detail" color={tone} className="min-w-[50%] flex-1 py-2.5 pr-2" aria-live="polite">
        {message}
      </Text>
      {action && <Button variant="plain" tone={tone} isCompact {...action} />}
    </View>
  );
}

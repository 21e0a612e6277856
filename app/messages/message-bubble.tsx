import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { SmsMessage } from "@/lib/services/sms";
import { cn } from "@/lib/styles/cn";
import { formatDayAndTime } from "@/lib/text/format";

export function MessageBubble({ message, maxLineCount }: { message: SmsMessage; maxLineCount?: number }) {
  const isOutgoing = message.direction === "out";
  const time = formatDayAndTime(message.sentAt);
  return (
    <View
      accessible
      accessibilityHint={isOutgoing ? "Sent" : "Received"}
      className={cn(
        "max-w-[82%] gap-0.5 rounded-2xl px-3.5 py-2.5",
        isOutgoing ? "self-end bg-primary" : "self-start border border-border bg-surface",
      )}
    >
      <Text selectable color={isOutgoing ? "on-fill" : "foreground"} numberOfLines={maxLineCount}>
        {message.text}
      </Text>
      <Text variant="caption" color={isOutgoing ? "on-fill" : "muted"}>
        {time}
      </Text>
    </View>
  );
}

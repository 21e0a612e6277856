import { ScrollView, View } from "react-native";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { getErrorMessage } from "@/lib/api/error-message";
import { ConnectionError } from "@/lib/api/errors";

import { Button } from "./button";
import { Illustration } from "./illustration";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** Fills the rest of a screen that has nothing to show. */
export function EmptyState({ icon, title, message, tone = "primary", action }: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 py-6"
    >
      <Illustration icon={icon} tone={tone} />
      <View className="max-w-[320px] gap-1.5 pt-4">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button variant="tinted" className="mt-5 px-7" {...action} />}
    </ScrollView>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const isOffline = error instanceof ConnectionError;
  return (
    <EmptyState
      icon={isOffline ? "cloud-off" : "error-outline"}
      tone="warning"
      title={isOffline ? "Can’t reach Ringwell" : "That didn’t load"}
      message={isOffline ? "Check your connection. Calls and blocking still work." : getErrorMessage(error)}
      action={{ label: "Try again", onPress: () => onRetry() }}
    />
  );
}

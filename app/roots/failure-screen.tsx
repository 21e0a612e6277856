import type { FallbackProps } from "react-error-boundary";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";

export function FailureScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="error-outline"
        tone="warning"
        title="Something went wrong"
        message="This screen couldn’t open. If it keeps happening, free up some storage and restart Ringwell."
        action={{ label: "Try again", onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

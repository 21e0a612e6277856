import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { RouteProps } from "@/app/navigation/area";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useRuntime } from "@/lib/runtime/context";
import { formatDay, formatDuration, joinDetails } from "@/lib/text/format";

export function ClipScreen({ route }: RouteProps<"Clip">) {
  const { url, title, source, durationSec, publishedAt } = route.params.track;
  const { services, calls } = useRuntime();
  const hasCall = useStore(calls.store, (state) => state.calls.length > 0);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Screen title="Video">
      {hasFailed ? (
        <EmptyState
          icon="videocam-off"
          tone="warning"
          title="This video won’t play"
          message="Check your connection."
          action={{ label: "Try again", onPress: () => setHasFailed(false) }}
        />
      ) : (
        <View className="flex-1">
          <View className="flex-1 bg-black">
            <services.ClipView url={url} isInterrupted={hasCall} onError={() => setHasFailed(true)} />
          </View>
          <View className="gap-1 p-5">
            <Text role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <Text color="muted" maxFontSizeMultiplier={1.5}>
              {joinDetails(
                source,
                durationSec !== null && formatDuration(durationSec),
                publishedAt && formatDay(Date.parse(publishedAt)),
              )}
            </Text>
          </View>
        </View>
      )}
    </Screen>
  );
}

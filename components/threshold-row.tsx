import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Slider } from "@/components/ui/slider";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useRuntime } from "@/lib/runtime/context";
import { MAX_SPAM_THRESHOLD, MIN_SPAM_THRESHOLD } from "@/lib/screening/settings";

/** A row of a `CardSection` that sets the score at which a caller counts as spam. */
export function ThresholdRow() {
  const { screeningSettings } = useRuntime();
  const savedThreshold = useStore(screeningSettings, (settings) => settings.spamThreshold);
  const [draggedThreshold, setDraggedThreshold] = useState<number | null>(null);
  const runAction = useAction();
  const threshold = draggedThreshold ?? savedThreshold;

  function saveThreshold(spamThreshold: number) {
    runAction(screeningSettings.save({ spamThreshold }));
    setDraggedThreshold(null);
  }

  return (
    <View className="px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text className="font-medium">Warning threshold</Text>
          <Text variant="detail" color="muted">
            Callers who score this or more count as spam
          </Text>
        </View>
        <Text variant="title" color="primary">
          {threshold}
        </Text>
      </View>
      <Slider
        label="Warning threshold"
        value={savedThreshold}
        min={MIN_SPAM_THRESHOLD}
        max={MAX_SPAM_THRESHOLD}
        step={5}
        onChange={setDraggedThreshold}
        onCommit={saveThreshold}
      />
      <View className="flex-row justify-between">
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          More warnings
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          Fewer warnings
        </Text>
      </View>
    </View>
  );
}

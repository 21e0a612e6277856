import { Pressable } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useRuntime } from "@/lib/runtime/context";

export function SpeedButton() {
  const { playback } = useRuntime().recordings;
  const speed = useStore(playback.store, (state) => state.speed);
  return (
    <Pressable
      role="button"
      aria-label={`Speed ${speed}×`}
      onPress={playback.selectNextSpeed}
      className="h-12 w-12 items-center justify-center active:opacity-50"
    >
      <Text
        color={speed === 1 ? "foreground" : "primary"}
        className="font-semibold"
        maxFontSizeMultiplier={1.1}
      >
        {speed}×
      </Text>
    </Pressable>
  );
}

export function OutputButton() {
  const { playback } = useRuntime().recordings;
  const usesEarpiece = useStore(playback.store, (state) => state.usesEarpiece);
  const runAction = useAction();
  return (
    <IconButton
      icon={usesEarpiece ? "hearing" : "volume-up"}
      color={usesEarpiece ? "primary" : "foreground"}
      label={usesEarpiece ? "Switch to speaker" : "Switch to earpiece"}
      onPress={() => runAction(playback.setEarpieceOutput(!usesEarpiece))}
    />
  );
}

import { View } from "react-native";
import { useStore } from "zustand";

import { PlayButton } from "@/components/audio/play-button";
import { SeekBar } from "@/components/audio/seek-bar";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { MAX_VOICE_MESSAGE_SEC, type Draft } from "@/lib/voice-messages/draft";

const BAR_COUNT = 32;

export function DraftReview({ draft, fileUri }: { draft: Draft; fileUri: string }) {
  const { durationSec, levels } = useStore(draft.store);
  const audio = { id: fileUri, durationSec: Math.max(1, durationSec), loadUri: async () => fileUri };
  const levelsPerBar = levels.length / BAR_COUNT;
  const barLevels = Array.from({ length: BAR_COUNT }, (_, index) =>
    Math.max(0, ...levels.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar))),
  );
  return (
    <View className="grow justify-center gap-3 pt-4">
      <Card className="flex-row items-center gap-3 p-3 pr-4">
        <PlayButton audio={audio} subject="your message" />
        <View className="flex-1">
          <SeekBar audio={audio} levels={barLevels} />
        </View>
      </Card>
      <Text color="muted" className="px-6 text-center" aria-live="polite">
        {durationSec >= MAX_VOICE_MESSAGE_SEC
          ? `Stopped at the ${MAX_VOICE_MESSAGE_SEC}-second limit`
          : "Listen back before you send it"}
      </Text>
    </View>
  );
}

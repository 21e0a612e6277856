import { View } from "react-native";

import { PlayButton } from "@/components/audio/play-button";
import { OutputButton, SpeedButton } from "@/components/audio/playback-options";
import { SeekBar } from "@/components/audio/seek-bar";
import { WAVEFORM_BAR_COUNT } from "@/components/audio/waveform";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { usePlayableRecording, useWaveform } from "@/lib/recordings/queries";
import type { Recording } from "@/lib/recordings/tables";
import { useRuntime } from "@/lib/runtime/context";
import { formatDayAndTime } from "@/lib/text/format";

const SKIP_SEC = 10;
const FLAT_LEVELS = Array<number>(WAVEFORM_BAR_COUNT).fill(0);

export function RecordingPlayer({ recording }: { recording: Recording }) {
  const { playback } = useRuntime().recordings;
  const audio = usePlayableRecording(recording);
  const { data: levels = FLAT_LEVELS, isError } = useWaveform(recording, WAVEFORM_BAR_COUNT);
  const isShortScreen = useIsShortScreen();

  function skipBy(offsetSec: number) {
    const { audioId, positionSec } = playback.store.getState();
    playback.seekAudio(audio, (audioId === audio.id ? positionSec : 0) + offsetSec);
  }

  if (isError)
    return (
      <Banner
        icon="error-outline"
        tone="danger"
        message="This recording’s audio is no longer on your phone."
      />
    );
  if (isShortScreen) {
    return (
      <Card className="flex-row items-center gap-2 py-2 pl-3">
        <PlayButton audio={audio} subject="recording" />
        <View className="flex-1">
          <SeekBar audio={audio} levels={levels.filter((_, index) => index % 2 === 0)} />
        </View>
        <View className="flex-row">
          <SpeedButton />
          <OutputButton />
        </View>
      </Card>
    );
  }
  return (
    <Card className="gap-1 px-4 py-3">
      <SeekBar audio={audio} levels={levels} caption={formatDayAndTime(recording.createdAt)} />
      <View className="flex-row items-center justify-between pt-1">
        <SpeedButton />
        <IconButton
          icon="replay-10"
          size={28}
          label={`Back ${SKIP_SEC} seconds`}
          onPress={() => skipBy(-SKIP_SEC)}
        />
        <PlayButton audio={audio} subject="recording" size={56} />
        <IconButton
          icon="forward-10"
          size={28}
          label={`Forward ${SKIP_SEC} seconds`}
          onPress={() => skipBy(SKIP_SEC)}
        />
        <OutputButton />
      </View>
    </Card>
  );
}

import { Pressable, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useStore } from "zustand";

import { KeepAwake } from "@/components/audio/keep-awake";
import { Waveform, WAVEFORM_BAR_COUNT } from "@/components/audio/waveform";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { usePalette } from "@/hooks/use-palette";
import { playActionHaptic } from "@/lib/device/haptics";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";
import { formatTimer } from "@/lib/text/format";
import { MAX_VOICE_MESSAGE_SEC, type Draft } from "@/lib/voice-messages/draft";

const COUNTDOWN_SEC = 10;
const RING_SIZE = 104;
const RING_RADIUS = 49;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ProgressRing({ progress }: { progress: number }) {
  const palette = usePalette();
  const circle = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, strokeWidth: 4, fill: "none" };
  return (
    <View aria-hidden className="absolute -rotate-90">
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={palette["muted-tint"]} />
        <Circle {...circle} stroke={palette.danger} strokeDasharray={[RING_LENGTH * progress, RING_LENGTH]} />
      </Svg>
    </View>
  );
}

/** The timer, the level meter and the button that starts and stops `draft`. */
export function DraftRecorder({ draft }: { draft: Draft }) {
  const { phase, durationSec, levels } = useStore(draft.store);
  const { music } = useRuntime().today;
  const runAction = useAction();
  const isRecording = phase === "recording" || phase === "stopping";
  const remainingSec = Math.ceil(MAX_VOICE_MESSAGE_SEC - durationSec);
  const recentLevels = levels.slice(-WAVEFORM_BAR_COUNT);

  function getHint(): string {
    if (phase === "failed") return "The microphone didn’t work. Tap to try again.";
    if (!isRecording) return `Tap to record up to ${MAX_VOICE_MESSAGE_SEC} seconds`;
    return remainingSec <= COUNTDOWN_SEC ? `${remainingSec} s left` : "Tap to stop";
  }

  function handlePress() {
    playActionHaptic();
    music.pausePlayback();
    runAction(isRecording ? draft.stopRecording() : draft.startRecording());
  }

  return (
    <>
      {isRecording && <KeepAwake />}
      <View className="grow justify-center gap-3 px-10 py-3">
        <Text
          role="timer"
          variant="display"
          color={isRecording ? "foreground" : "muted"}
          className="text-center"
          hasTabularDigits
        >
          {formatTimer(durationSec)}
        </Text>
        <Waveform
          levels={Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => recentLevels[index] ?? 0)}
          activeCount={recentLevels.length}
          height={56}
        />
      </View>
      <View className="items-center gap-3 px-6">
        <Pressable
          role="button"
          aria-label={isRecording ? "Stop recording" : "Start recording"}
          disabled={phase === "starting" || phase === "stopping"}
          onPress={handlePress}
          className="items-center justify-center active:opacity-70"
          style={{ width: RING_SIZE, height: RING_SIZE }}
        >
          <ProgressRing progress={durationSec / MAX_VOICE_MESSAGE_SEC} />
          <View
            className={cn(
              "h-20 w-20 items-center justify-center rounded-full",
              isRecording ? "bg-end" : "bg-primary",
            )}
          >
            <Icon name={isRecording ? "stop" : "mic"} size={38} color={isRecording ? "white" : "on-fill"} />
          </View>
        </Pressable>
        <Text
          color={phase === "failed" || remainingSec <= COUNTDOWN_SEC ? "danger" : "muted"}
          className="text-center"
        >
          {getHint()}
        </Text>
      </View>
    </>
  );
}

import { useRef, useState } from "react";
import { View, type GestureResponderEvent } from "react-native";

import { Text } from "@/components/ui/text";
import { usePlaybackPosition, usePlaybackState } from "@/hooks/use-playback";
import type { PlayableAudio } from "@/lib/media/playback";
import { useRuntime } from "@/lib/runtime/context";
import { formatTimer } from "@/lib/text/format";

import { Waveform } from "./waveform";

const ACCESSIBLE_STEP_SEC = 5;
/** The times and the caption share one line. */
const MAX_FONT_SCALE = 1.3;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

function Track({ progress }: { progress: number }) {
  return (
    <View className="mx-1.5 h-1 flex-row items-center rounded-full bg-muted-tint">
      <View className="h-1 rounded-full bg-primary" style={{ width: `${progress * 100}%` }} />
      <View className="-ml-1.5 h-3 w-3 shrink-0 rounded-full bg-primary" />
    </View>
  );
}

interface SeekBarProps {
  audio: PlayableAudio;
  /** Draws a waveform in place of a plain track. */
  levels?: number[];
  /** Shown between the elapsed and the total time. */
  caption?: string;
}

/** Shows the position in `audio`, and moves it on a tap or a drag. */
export function SeekBar({ audio, levels, caption }: SeekBarProps) {
  const { playback } = useRuntime().recordings;
  const playbackPositionSec = usePlaybackPosition(audio.id);
  const hasFailed = usePlaybackState(audio.id) === "failed";
  const [width, setWidth] = useState(1);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const trackPageXRef = useRef(0);
  const positionSec = Math.min(audio.durationSec, dragPositionSec ?? playbackPositionSec);
  const progress = positionSec / audio.durationSec;

  /** On Android, `locationX` of a later event is relative to whichever view is then under the finger. */
  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    trackPageXRef.current = nativeEvent.pageX - nativeEvent.locationX;
  }

  function getTouchPositionSec({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, (nativeEvent.pageX - trackPageXRef.current) / width) * audio.durationSec;
  }

  function handleRelease(event: GestureResponderEvent) {
    playback.seekAudio(audio, getTouchPositionSec(event));
    setDragPositionSec(null);
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.round(audio.durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatTimer(positionSec)} of ${formatTimer(audio.durationSec)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          playback.seekAudio(audio, positionSec + (actionName === "increment" ? 1 : -1) * ACCESSIBLE_STEP_SEC)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleGrant}
        onResponderMove={(event) => setDragPositionSec(getTouchPositionSec(event))}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setDragPositionSec(null)}
        className="h-12 justify-center"
      >
        {/* `locationX` is relative to the touched view, so the bars must not receive touches. */}
        <View style={{ pointerEvents: "none" }}>
          {levels ? (
            <Waveform levels={levels} activeCount={Math.ceil(progress * levels.length)} />
          ) : (
            <Track progress={progress} />
          )}
        </View>
      </View>
      <View className="flex-row gap-2">
        <Text variant="caption" color="muted" hasTabularDigits maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTimer(positionSec)}
        </Text>
        <Text
          variant="caption"
          color={hasFailed ? "danger" : "muted"}
          className="flex-1 text-center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {hasFailed ? "Can’t be played" : caption}
        </Text>
        <Text variant="caption" color="muted" hasTabularDigits maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTimer(audio.durationSec)}
        </Text>
      </View>
    </View>
  );
}

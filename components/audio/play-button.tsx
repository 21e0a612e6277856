import { ActivityIndicator, Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";
import { usePlayAudio, usePlaybackState } from "@/hooks/use-playback";
import type { PlayableAudio } from "@/lib/media/playback";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";

import { KeepAwake } from "./keep-awake";

const MIN_TOUCH_SIZE = 48;

interface PlayButtonProps {
  audio: PlayableAudio;
  /** Follows "Play" or "Pause" in the label, such as "message from Maya". */
  subject: string;
  size?: number;
  /** A list's button, which is filled only while it plays. */
  isTinted?: boolean;
  onPlay?(): void;
}

export function PlayButton({
  audio,
  subject,
  size = MIN_TOUCH_SIZE,
  isTinted = false,
  onPlay,
}: PlayButtonProps) {
  const { playback } = useRuntime().recordings;
  const palette = usePalette();
  const playAudio = usePlayAudio();
  const state = usePlaybackState(audio.id);
  const isActive = state === "playing" || state === "loading";
  const isFilled = isActive || !isTinted;

  function handlePress() {
    if (isActive) return playback.pauseAudio();
    onPlay?.();
    playAudio(audio);
  }

  return (
    <Pressable
      role="button"
      aria-label={`${isActive ? "Pause" : "Play"} ${subject}`}
      onPress={handlePress}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      className={cn(
        "items-center justify-center rounded-full active:opacity-70",
        isFilled ? "bg-primary" : "bg-primary-tint",
      )}
      style={{ width: size, height: size }}
    >
      {state === "playing" && <KeepAwake />}
      {state === "loading" ? (
        <ActivityIndicator color={palette["on-fill"]} aria-hidden />
      ) : (
        <Icon
          name={isActive ? "pause" : "play-arrow"}
          size={Math.round(size * 0.58)}
          color={isFilled ? "on-fill" : "primary"}
        />
      )}
    </Pressable>
  );
}

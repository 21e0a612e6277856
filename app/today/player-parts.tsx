import { useStore } from "zustand";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useRuntime } from "@/lib/runtime/context";
import { isPlaybackActive } from "@/lib/today/music";

const PAUSE_ACTION = { icon: "pause", label: "Pause music" } as const;
const PLAY_ACTION = { icon: "play-arrow", label: "Play music" } as const;
const RETRY_ACTION = { icon: "refresh", label: "Try again" } as const;

export function PlayToggle({ isLarge = false }: { isLarge?: boolean }) {
  const { today, calls } = useRuntime();
  const state = useStore(today.music.store, (music) => music.state);
  const hasCall = useStore(calls.store, (current) => current.calls.length > 0);
  const idleAction = state === "failed" ? RETRY_ACTION : PLAY_ACTION;
  return (
    <IconButton
      {...(isPlaybackActive(state) ? PAUSE_ACTION : idleAction)}
      size={isLarge ? 36 : 30}
      color={isLarge ? "on-fill" : "foreground"}
      className={isLarge ? "h-[68px] w-[68px] bg-primary" : undefined}
      isDisabled={hasCall}
      onPress={today.music.togglePlayback}
    />
  );
}

/** The track's source, or why it is not playing. */
export function TrackStatus() {
  const { today, calls } = useRuntime();
  const { state, track } = useStore(today.music.store);
  const hasCall = useStore(calls.store, (current) => current.calls.length > 0);

  function getStatusText() {
    if (state === "failed") return "Can’t play this right now";
    if (hasCall) return "Paused for your call";
    return state === "loading" ? "Loading…" : track?.source;
  }

  return (
    <Text
      variant="detail"
      color={state === "failed" ? "danger" : "muted"}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
    >
      {getStatusText()}
    </Text>
  );
}

import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";

import type { PlayableAudio, PlaybackState } from "@/lib/media/playback";
import { useRuntime } from "@/lib/runtime/context";

import { useAction } from "./use-action";

/** Returns the function that starts a recording or a voice message. It pauses Today's music first. */
export function usePlayAudio() {
  const { recordings, today } = useRuntime();
  const runAction = useAction();
  return function playAudio(audio: PlayableAudio): void {
    today.music.pausePlayback();
    runAction(recordings.playback.playAudio(audio));
  };
}

/** `paused` unless `audioId` is the selected audio. */
export function usePlaybackState(audioId: string): PlaybackState["state"] {
  const { store } = useRuntime().recordings.playback;
  return useStore(store, (playback) => (playback.audioId === audioId ? playback.state : "paused"));
}

/** It changes several times a second during playback, so use it in a small component. */
export function usePlaybackPosition(audioId: string): number {
  const { store } = useRuntime().recordings.playback;
  return useStore(store, (playback) => (playback.audioId === audioId ? playback.positionSec : 0));
}

/** Stops any recording or voice message when the user leaves the screen that has its controls. */
export function useStopPlaybackOnBlur(): void {
  const { stopAudio } = useRuntime().recordings.playback;
  useFocusEffect(useCallback(() => stopAudio, [stopAudio]));
}

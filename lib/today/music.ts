import { createStore } from "zustand";

import type { Schemas } from "@/lib/api/types";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { Playback, PlaybackStatus } from "@/lib/services/music-player";

export type Track = Schemas["Track"];

interface MusicState extends PlaybackStatus {
  track: Track | null;
  nextTracks: Track[];
}

const IDLE_STATE: MusicState = {
  track: null,
  nextTracks: [],
  state: "paused",
  positionSec: 0,
  durationSec: 0,
};

export function isPlaybackActive(state: PlaybackStatus["state"]): boolean {
  return state === "playing" || state === "loading";
}

/** Plays a queue of audio tracks. A call pauses it, and nothing plays until the call has ended. */
export function createMusic({ services, calls, addCleanup }: Core) {
  const store = createStore<MusicState>(() => IDLE_STATE);
  let playback: Playback | null = null;

  const hasCall = () => calls.store.getState().calls.length > 0;

  function stopPlayback(): void {
    playback?.release();
    playback = null;
    store.setState(IDLE_STATE);
  }

  function pausePlayback(): void {
    if (!isPlaybackActive(store.getState().state)) return;
    playback?.pause();
    store.setState({ state: "paused" });
  }

  function handleStatus(status: PlaybackStatus): void {
    if (status.state === "finished") return playNextTrack();
    // A failed player goes on reporting that it is paused, and a paused one that it is buffering.
    const { state } = store.getState();
    if (state === "failed" || (state === "paused" && status.state === "loading")) return;
    store.setState(status);
    if (hasCall()) pausePlayback();
  }

  /** Plays the first of `tracks`, then the others. */
  function playTracks([track, ...nextTracks]: Track[]): void {
    if (hasCall()) return;
    stopPlayback();
    if (!track) return;
    store.setState({ track, nextTracks, state: "loading" });
    playback = services.musicPlayer.startPlayback(track, handleStatus);
  }

  function playNextTrack(): void {
    playTracks(store.getState().nextTracks);
  }

  function resumePlayback(): void {
    if (!playback || hasCall()) return;
    store.setState({ state: "loading" });
    playback.play();
  }

  /** Pauses, resumes, or loads a failed track again. */
  function togglePlayback(): void {
    const { track, nextTracks, state } = store.getState();
    if (isPlaybackActive(state)) pausePlayback();
    else if (state === "failed" && track) playTracks([track, ...nextTracks]);
    else resumePlayback();
  }

  function seekTo(positionSec: number): void {
    store.setState({ positionSec });
    if (playback) runInBackground(playback.seekTo(positionSec));
  }

  addCleanup(
    stopPlayback,
    calls.store.subscribe(() => hasCall() && pausePlayback()),
  );

  return { store, playTracks, playNextTrack, togglePlayback, pausePlayback, stopPlayback, seekTo };
}

import pLimit from "p-limit";
import { createStore } from "zustand";

import { UserFacingError } from "@/lib/api/error-message";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { AudioPlayerStatus, LoadedAudio } from "@/lib/services/audio-player";

const SPEEDS = [1, 1.5, 2, 0.75];

/** A recording, a voice message or a draft. */
export interface PlayableAudio {
  id: string;
  durationSec: number;
  /** May download the file first. */
  loadUri(): Promise<string>;
}

export interface PlaybackState {
  audioId: string | null;
  state: "loading" | "playing" | "paused" | "failed";
  positionSec: number;
  speed: number;
  usesEarpiece: boolean;
}

const NOTHING_LOADED = { audioId: null, state: "paused", positionSec: 0 } as const;

/** Plays one file at a time, and never during a call. */
export function startPlayback({ services: { audioPlayer }, calls, addCleanup }: Core) {
  const store = createStore<PlaybackState>(() => ({ ...NOTHING_LOADED, speed: 1, usesEarpiece: false }));
  const enqueue = pLimit(1);
  let loadedAudio: LoadedAudio | null = null;

  const isInCall = () => calls.store.getState().calls.length > 0;

  function releaseAudio(): void {
    loadedAudio?.release();
    loadedAudio = null;
  }

  function handleStatus(audioId: string, { state, positionSec }: AudioPlayerStatus): void {
    if (store.getState().audioId !== audioId) return;
    if (state === "finished" || state === "failed") releaseAudio();
    store.setState(state === "finished" ? NOTHING_LOADED : { state, positionSec });
  }

  /** Resolves to `null` if other audio was selected, or playback was stopped, while this one loaded. */
  async function loadAudio({ id, loadUri }: PlayableAudio): Promise<LoadedAudio | null> {
    const isSelected = () => store.getState().audioId === id;
    if (!isSelected()) return null;
    if (loadedAudio) return loadedAudio;
    try {
      const audio = await audioPlayer.loadAudio(await loadUri(), (status) => handleStatus(id, status));
      if (isSelected()) loadedAudio = audio;
      else audio.release();
      return loadedAudio;
    } catch (error) {
      if (isSelected()) store.setState(NOTHING_LOADED);
      throw error;
    }
  }

  function selectAudio(audioId: string): void {
    if (store.getState().audioId === audioId) return;
    releaseAudio();
    store.setState({ ...NOTHING_LOADED, audioId });
  }

  async function setEarpieceOutput(usesEarpiece: boolean): Promise<void> {
    requireNoCall();
    store.setState({ usesEarpiece });
    await audioPlayer.setEarpieceOutput(usesEarpiece);
  }

  /** Waits for the end of a call, because changing the output also reroutes the call's audio. */
  function resetOutput(): void {
    if (store.getState().usesEarpiece && !isInCall()) runInBackground(setEarpieceOutput(false));
  }

  function requireNoCall(): void {
    if (isInCall()) throw new UserFacingError("You can listen after your call.");
  }

  function pauseAudio(): void {
    loadedAudio?.pause();
    store.setState(
      store.getState().state === "loading" && !loadedAudio ? NOTHING_LOADED : { state: "paused" },
    );
  }

  /** Keeps only the position: a loaded player resumes by itself when the app returns to the front. */
  function suspendAudio(): void {
    pauseAudio();
    releaseAudio();
  }

  function stopAudio(): void {
    releaseAudio();
    store.setState(NOTHING_LOADED);
    resetOutput();
  }

  addCleanup(
    stopAudio,
    calls.store.subscribe((state, previous) => {
      if (previous.calls.length === 0 && state.calls.length > 0) suspendAudio();
      if (previous.calls.length > 0 && state.calls.length === 0) resetOutput();
    }),
  );

  return {
    store,
    pauseAudio,
    stopAudio,
    setEarpieceOutput,

    /** Plays from where `audio` was paused or moved to. */
    async playAudio(audio: PlayableAudio): Promise<void> {
      requireNoCall();
      selectAudio(audio.id);
      store.setState({ state: loadedAudio ? "playing" : "loading" });
      await enqueue(async () => {
        const wasLoaded = loadedAudio !== null;
        const player = await loadAudio(audio);
        const { positionSec } = store.getState();
        if (!wasLoaded && positionSec > 0) await player?.seekTo(positionSec);
        if (player !== loadedAudio) return;
        player?.setSpeed(store.getState().speed);
        player?.play();
      });
    },

    /** Moves within `audio` without starting or pausing it. */
    seekAudio(audio: PlayableAudio, targetSec: number): void {
      selectAudio(audio.id);
      const positionSec = Math.min(audio.durationSec, Math.max(0, targetSec));
      store.setState({ positionSec });
      if (loadedAudio) runInBackground(loadedAudio.seekTo(positionSec));
    },

    selectNextSpeed(): void {
      const speed = SPEEDS[(SPEEDS.indexOf(store.getState().speed) + 1) % SPEEDS.length] ?? 1;
      store.setState({ speed });
      loadedAudio?.setSpeed(speed);
    },
  };
}

import type { Schemas } from "@/lib/api/types";

export interface PlaybackStatus {
  state: "loading" | "playing" | "paused" | "finished" | "failed";
  positionSec: number;
  /** 0 until it is known. */
  durationSec: number;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  release(): void;
}

export interface MusicPlayer {
  /** Streams `track`, also in the background. `onStatus` also reports what the lock screen's controls change. */
  startPlayback(track: Schemas["Track"], onStatus: (status: PlaybackStatus) => void): Playback;
}

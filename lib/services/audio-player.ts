export interface AudioPlayerStatus {
  state: "playing" | "paused" | "finished" | "failed";
  positionSec: number;
}

export interface LoadedAudio {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setSpeed(speed: number): void;
  release(): void;
}

/** Plays recordings and voice messages. */
export interface AudioPlayer {
  loadAudio(fileUri: string, onStatus: (status: AudioPlayerStatus) => void): Promise<LoadedAudio>;
  setEarpieceOutput(usesEarpiece: boolean): Promise<void>;
}

export interface VoiceRecorderProgress {
  durationSec: number;
  /** The current loudness in dBFS, so 0 at most. */
  levelDb: number;
}

export interface VoiceRecorderOptions {
  /** The recorder ends by itself at this duration, in case JavaScript is too busy to stop it. */
  maxDurationSec: number;
  /** Called about ten times a second. */
  onProgress(progress: VoiceRecorderProgress): void;
  /** The recorder has reached `maxDurationSec`, or has failed. `stop` must still be called. */
  onEnded(): void;
}

export interface RunningVoiceRecording {
  /** Resolves to the URI of a temporary M4A or WAV file, and rejects if the recorder failed. Call it once. */
  stop(): Promise<string>;
}

export interface VoiceRecorder {
  startRecording(options: VoiceRecorderOptions): Promise<RunningVoiceRecording>;
}

export interface SpeechEngine {
  /** Returns the text of each clip, in order. A clip is a 16 kHz mono WAV file of at most 30 s. */
  recognizeClips(clipPaths: string[], signal: AbortSignal): Promise<string[]>;
}

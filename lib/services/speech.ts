export interface ListenOptions {
  /** Phrases that the recognizer should prefer. */
  expectedPhrases: string[];
  signal: AbortSignal;
}

/** Speech recognition that runs on the device. No implementation may send audio anywhere. */
export interface SpeechService {
  /** False if the device has no on-device recognizer for English. */
  isAvailable(): Promise<boolean>;
  /** Resolves to one utterance, or to null after silence or an abort. Rejects if the recognizer fails. */
  captureUtterance(options: ListenOptions): Promise<string | null>;
}

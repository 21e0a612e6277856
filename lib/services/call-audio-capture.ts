/** Why a capture ended by itself while its call went on. */
export type CaptureInterruption = "silenced" | "storageFull" | "failed";

/**
 * Writes the audio of one transport's calls to a WAV file: a 44-byte header, then 16-bit PCM at 16 kHz. Of two
 * channels, the left is the user and the right is the other party. Samples reach the file at least once a
 * second, so that a crash keeps them; the recorder corrects the header's sizes afterwards.
 */
export interface CallAudioCapture {
  /** Resolves when the capture runs. `onInterrupted` is called at most once, after the file is closed. */
  startCapture(
    callId: string,
    fileUri: string,
    onInterrupted: (interruption: CaptureInterruption) => void,
  ): Promise<void>;
  /** Resolves when the file is closed, also if the capture has already ended. */
  stopCapture(callId: string): Promise<void>;
}

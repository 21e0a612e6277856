import type { ListenOptions, SpeechService } from "@/lib/services/speech";

/** Keeps a recognizer that returns at once from being restarted in a tight loop. */
const RESTART_DELAY_MS = 250;

interface ListeningOptions extends ListenOptions {
  /** Listening ends after this many sessions in a row without speech. */
  maxSilenceCount: number;
  onUtterance(utterance: string): void;
}

/** A recognizer stops after each utterance, so this restarts it until `signal` aborts or nobody speaks. */
export async function listenForUtterances(
  speech: SpeechService,
  { maxSilenceCount, onUtterance, ...options }: ListeningOptions,
): Promise<void> {
  let silenceCount = 0;
  while (!options.signal.aborted) {
    const utterance = await speech.captureUtterance(options);
    silenceCount = utterance === null ? silenceCount + 1 : 0;
    if (options.signal.aborted || silenceCount >= maxSilenceCount) return;
    if (utterance === null) await new Promise((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
    else onUtterance(utterance);
  }
}

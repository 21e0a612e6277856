import { createStore } from "zustand";

import type { SpeechService } from "@/lib/services/speech";
import { createEmitter } from "@/lib/services/subscription";

export function createFakeSpeech() {
  const store = createStore(() => ({ isAvailable: true, isListening: false }));
  const results = createEmitter<string | null | Error>();

  const service: SpeechService = {
    isAvailable: async () => store.getState().isAvailable,
    captureUtterance: ({ signal }) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) return resolve(null);
        const abort = () => finishSession(null);
        const unsubscribe = results.subscribe(finishSession);
        function finishSession(result: string | null | Error): void {
          unsubscribe();
          signal.removeEventListener("abort", abort);
          store.setState({ isListening: false });
          if (result instanceof Error) reject(result);
          else resolve(result);
        }
        signal.addEventListener("abort", abort);
        store.setState({ isListening: true });
      }),
  };

  return {
    ...service,
    store,
    /** Like speech, a phrase is lost if nothing is listening. Null stands for silence. */
    simulatePhrase: (phrase: string | null) => results.emit(phrase),
    simulateFailure: () => results.emit(new Error("Recognition failed (audio-capture)")),
    setAvailable: (isAvailable: boolean) => store.setState({ isAvailable }),
  };
}

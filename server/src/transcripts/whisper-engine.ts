import { openAsBlob } from "node:fs";

import { z } from "zod";

import type { SpeechEngine } from "./speech-engine";
import { runWithTimeout } from "./timeout";

const REQUEST_TIMEOUT_MS = 240_000;

/** Whisper describes sounds other than speech in brackets, such as `[BLANK_AUDIO]` or `(phone ringing)`. */
const SOUND_DESCRIPTION_PATTERN = /\[[^\]]*\]|\([^)]*\)/g;

const inferenceSchema = z.object({ text: z.string() });

/** `inferenceUrl` is the `/inference` endpoint of whisper.cpp's `whisper-server`. */
export function createWhisperEngine(inferenceUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): SpeechEngine {
  async function recognizeClip(clipPath: string, signal: AbortSignal): Promise<string> {
    const body = new FormData();
    body.set("file", await openAsBlob(clipPath), "clip.wav");
    body.set("response_format", "json");
    // The server wraps text at 60 characters, by default also inside a word.
    body.set("split_on_word", "true");
    const response = await fetch(inferenceUrl, { method: "POST", body, signal });
    if (!response.ok) throw new Error(`whisper-server answered with status ${response.status}`);
    return inferenceSchema.parse(await response.json()).text.replaceAll(SOUND_DESCRIPTION_PATTERN, "");
  }

  return {
    async recognizeClips(clipPaths, signal) {
      const texts: string[] = [];
      // whisper-server decodes one request at a time.
      for (const clipPath of clipPaths) {
        texts.push(
          await runWithTimeout(signal, timeoutMs, (clipSignal) => recognizeClip(clipPath, clipSignal)),
        );
      }
      return texts;
    },
  };
}

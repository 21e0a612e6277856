import { openAsBlob } from "node:fs";

import { z } from "zod";

import type { SpeechEngine } from "./speech-engine";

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
    const response = await fetch(inferenceUrl, {
      method: "POST",
      body,
      signal: AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]),
    });
    if (!response.ok) throw new Error(`whisper-server answered with status ${response.status}`);
    return inferenceSchema.parse(await response.json()).text.replaceAll(SOUND_DESCRIPTION_PATTERN, "");
  }

  return {
    async recognizeClips(clipPaths, signal) {
      const texts: string[] = [];
      // whisper-server decodes one request at a time.
      for (const clipPath of clipPaths) texts.push(await recognizeClip(clipPath, signal));
      return texts;
    },
  };
}

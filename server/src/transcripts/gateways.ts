import { z } from "zod";

import { readSettings, type Environment } from "../config/settings";
import { createPocketsphinxEngine } from "./pocketsphinx-engine";
import type { SpeechEngine } from "./speech-engine";
import { createTranscriber, type Transcriber } from "./transcriber";
import { createWhisperEngine } from "./whisper-engine";

export interface TranscriptsGateways {
  /** `null` when no speech engine is configured. */
  transcriber: Transcriber | null;
}

const settingsSchema = z.object({
  WHISPER_URL: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe("whisper-server's inference endpoint, such as http://127.0.0.1:8080/inference"),
  POCKETSPHINX_MODEL_DIRECTORY: z.string().optional().describe("the directory of pocketsphinx's en-us model"),
});

function selectEngine(environment: Environment): SpeechEngine | null {
  const { WHISPER_URL, POCKETSPHINX_MODEL_DIRECTORY } = readSettings(settingsSchema, environment);
  if (WHISPER_URL) return createWhisperEngine(WHISPER_URL);
  if (POCKETSPHINX_MODEL_DIRECTORY) return createPocketsphinxEngine(POCKETSPHINX_MODEL_DIRECTORY);
  return null;
}

export function createTranscriptsGateways(environment: Environment): TranscriptsGateways {
  const engine = selectEngine(environment);
  return { transcriber: engine && createTranscriber(engine) };
}

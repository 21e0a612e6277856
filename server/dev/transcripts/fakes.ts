import { createTranscriptsGateways, type TranscriptsGateways } from "../../src/transcripts/gateways";
import type { Transcriber } from "../../src/transcripts/transcriber";

const CANNED_LINES = [
  { speaker: "other", text: "Hi, are we still on for dinner this week?" },
  { speaker: "me", text: "Yes, which evening suits you?" },
  { speaker: "other", text: "Thursday works best. I can book a table for seven." },
  { speaker: "me", text: "Thursday it is. I’ll bring the photos from the trip." },
  { speaker: "other", text: "Perfect, see you then." },
] as const;

/** Ignores the audio, and spreads the same conversation over its duration. */
const cannedTranscriber: Transcriber = {
  transcribeAudio: async ({ channelCount, durationMs }) =>
    CANNED_LINES.map(({ speaker, text }, index) => ({
      speaker: channelCount === 2 ? speaker : null,
      startMs: Math.round((index * durationMs) / CANNED_LINES.length),
      text,
    })),
};

/** Uses a real speech engine when the environment configures one. */
export function createTranscriptsFakes(): TranscriptsGateways {
  return { transcriber: createTranscriptsGateways(process.env).transcriber ?? cannedTranscriber };
}

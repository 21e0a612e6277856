import { createReadStream } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";

import { MAX_AUDIO_DURATION_MS } from "../media/limits";
import { runProgram } from "./run-program";
import { findUtterances, WINDOW_MS } from "./utterances";
import { BYTES_PER_SAMPLE, createWavHeader, SAMPLE_RATE } from "./wav";

const BYTES_PER_MS = (SAMPLE_RATE * BYTES_PER_SAMPLE) / 1000;
const WINDOW_SIZE_BYTES = WINDOW_MS * BYTES_PER_MS;

/** One utterance, as a mono WAV file at `SAMPLE_RATE`. */
export interface Clip {
  path: string;
  startMs: number;
}

function decodeChannel(audioPath: string, channelIndex: number, outputPath: string, signal: AbortSignal) {
  return runProgram(
    "ffmpeg",
    [
      ["-nostdin", "-loglevel", "fatal"],
      // The input is a user's file, so it must not select a demuxer that opens other files or addresses.
      ["-format_whitelist", "wav,mov", "-protocol_whitelist", "file", "-i", audioPath],
      ["-af", `pan=mono|c0=c${channelIndex}`, "-t", `${MAX_AUDIO_DURATION_MS}ms`],
      ["-ar", String(SAMPLE_RATE), "-f", "s16le", outputPath],
    ].flat(),
    signal,
  );
}

async function measureLevels(pcmPath: string): Promise<number[]> {
  const levels: number[] = [];
  const chunks: AsyncIterable<Buffer> = createReadStream(pcmPath, { highWaterMark: 500 * WINDOW_SIZE_BYTES });
  for await (const chunk of chunks) {
    for (let start = 0; start + WINDOW_SIZE_BYTES <= chunk.length; start += WINDOW_SIZE_BYTES) {
      const samples = new Int16Array(
        chunk.buffer,
        chunk.byteOffset + start,
        WINDOW_SIZE_BYTES / BYTES_PER_SAMPLE,
      );
      levels.push(Math.sqrt(samples.reduce((total, sample) => total + sample * sample, 0) / samples.length));
    }
  }
  return levels;
}

/**
 * Writes each utterance of one channel beside `audioPath`. One side of a call is mostly silence, which costs an
 * engine time and makes Whisper invent text.
 */
export async function extractClips(
  audioPath: string,
  channelIndex: number,
  signal: AbortSignal,
): Promise<Clip[]> {
  const pcmPath = `${audioPath}-${channelIndex}.pcm`;
  await decodeChannel(audioPath, channelIndex, pcmPath, signal);

  const clips: Clip[] = [];
  for (const { startMs, endMs } of findUtterances(await measureLevels(pcmPath))) {
    const path = `${audioPath}-${channelIndex}-${startMs}.wav`;
    const samples = await buffer(
      createReadStream(pcmPath, { start: startMs * BYTES_PER_MS, end: endMs * BYTES_PER_MS - 1 }),
    );
    await writeFile(path, [createWavHeader(samples.length, 1), samples]);
    clips.push({ path, startMs });
  }
  await rm(pcmPath);
  return clips;
}

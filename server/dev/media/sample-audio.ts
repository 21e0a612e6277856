import { createWavHeader, SAMPLE_RATE } from "../../src/transcripts/wav";

interface AudioShape {
  durationSec: number;
  channelCount?: number;
}

/** Returns a 16 kHz WAV file of a tone whose loudness rises and falls like syllables. */
export function createSampleWav({ durationSec, channelCount = 1 }: AudioShape): Buffer {
  const samples = Int16Array.from(
    { length: Math.round(durationSec * SAMPLE_RATE) * channelCount },
    (_, index) => {
      const timeSec = index / channelCount / SAMPLE_RATE;
      const loudness = Math.abs(Math.sin(9 * timeSec) * Math.sin(1.3 * timeSec + durationSec));
      return 9_000 * loudness * Math.sin(2 * Math.PI * 220 * timeSec);
    },
  );
  return Buffer.concat([createWavHeader(samples.byteLength, channelCount), new Uint8Array(samples.buffer)]);
}

import { SAMPLE_RATE } from "@/lib/recordings/wav-file";

const TURN_DURATION_SEC = 3;
const PITCHES_HZ = [180, 260];

// Jest's sandbox makes each access to a global slow.
const { abs, floor, sin, PI } = Math;

/** From 0 to 1; it rises and falls like syllables in phrases. */
export function getSpeechLoudness(timeSec: number): number {
  return abs(sin(11 * timeSec) * (0.6 + 0.4 * sin(2.3 * timeSec)) * sin(0.7 * timeSec + 1));
}

/** Returns interleaved frames `startFrame` up to `endFrame` of a hum in which the channels take turns. */
export function synthesizeSpeech(startFrame: number, endFrame: number, channelCount: number): Int16Array {
  const samples = new Int16Array((endFrame - startFrame) * channelCount);
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    const timeSec = frame / SAMPLE_RATE;
    const channelIndex = (floor(timeSec / TURN_DURATION_SEC) + 1) % channelCount;
    const wave = sin(2 * PI * (PITCHES_HZ[channelIndex] ?? 0) * timeSec);
    samples[(frame - startFrame) * channelCount + channelIndex] = 9_000 * getSpeechLoudness(timeSec) * wave;
  }
  return samples;
}

export const WINDOW_MS = 20;

const MIN_PAUSE_WINDOWS = 700 / WINDOW_MS;
const MIN_UTTERANCE_WINDOWS = 120 / WINDOW_MS;
const PADDING_WINDOWS = 300 / WINDOW_MS;
/** Whisper decodes 30 s at a time. */
const MAX_UTTERANCE_WINDOWS = 28_000 / WINDOW_MS;

const NOISE_PERCENTILE = 0.1;
const SPEECH_TO_NOISE_RATIO = 3;
const MIN_SPEECH_LEVEL = 80;
/** Caps the threshold in audio without pauses, where the quietest windows are speech too. */
const MAX_SPEECH_LEVEL = 600;

/** A run of windows; `endIndex` is exclusive. */
interface WindowSpan {
  startIndex: number;
  endIndex: number;
}

export interface Utterance {
  startMs: number;
  endMs: number;
}

function calculateSpeechThreshold(levels: number[]): number {
  const noiseLevel = Float32Array.from(levels).sort()[Math.floor(levels.length * NOISE_PERCENTILE)] ?? 0;
  return Math.min(MAX_SPEECH_LEVEL, Math.max(MIN_SPEECH_LEVEL, noiseLevel * SPEECH_TO_NOISE_RATIO));
}

function findSpeechSpans(levels: number[]): WindowSpan[] {
  const threshold = calculateSpeechThreshold(levels);
  const spans: WindowSpan[] = [];
  for (const [index, level] of levels.entries()) {
    if (level < threshold) continue;
    const lastSpan = spans.at(-1);
    if (lastSpan && index - lastSpan.endIndex < MIN_PAUSE_WINDOWS) lastSpan.endIndex = index + 1;
    else spans.push({ startIndex: index, endIndex: index + 1 });
  }
  return spans.filter(({ startIndex, endIndex }) => endIndex - startIndex >= MIN_UTTERANCE_WINDOWS);
}

/** Cuts at the quietest window of the second half of the allowed length, which is likely between words. */
function splitLongSpan({ startIndex, endIndex }: WindowSpan, levels: number[]): WindowSpan[] {
  if (endIndex - startIndex <= MAX_UTTERANCE_WINDOWS) return [{ startIndex, endIndex }];
  const searchStartIndex = startIndex + MAX_UTTERANCE_WINDOWS / 2;
  const candidateLevels = levels.slice(searchStartIndex, startIndex + MAX_UTTERANCE_WINDOWS);
  const cutIndex = searchStartIndex + candidateLevels.indexOf(Math.min(...candidateLevels));
  return [{ startIndex, endIndex: cutIndex }, ...splitLongSpan({ startIndex: cutIndex, endIndex }, levels)];
}

/** `levels` holds the RMS of each `WINDOW_MS` of one channel, on the scale of 16-bit samples. */
export function findUtterances(levels: number[]): Utterance[] {
  return findSpeechSpans(levels)
    .map(({ startIndex, endIndex }) => ({
      startIndex: Math.max(0, startIndex - PADDING_WINDOWS),
      endIndex: Math.min(levels.length, endIndex + PADDING_WINDOWS),
    }))
    .flatMap((span) => splitLongSpan(span, levels))
    .map(({ startIndex, endIndex }) => ({ startMs: startIndex * WINDOW_MS, endMs: endIndex * WINDOW_MS }));
}

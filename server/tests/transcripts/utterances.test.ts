import { expect, test } from "vitest";

import { findUtterances, WINDOW_MS } from "../../src/transcripts/utterances";

const SPEECH = 2_000;

/** Each run is `[level, durationMs]`. */
function createLevels(...runs) {
  return runs.flatMap(([level, durationMs]) => Array(durationMs / WINDOW_MS).fill(level));
}

test.each([
  { name: "silence", levels: createLevels([0, 5_000]), expected: [] },
  { name: "a click", levels: createLevels([0, 1_000], [SPEECH, 40], [0, 1_000]), expected: [] },
  {
    name: "speech with a short pause",
    levels: createLevels([0, 1_000], [SPEECH, 1_000], [0, 400], [SPEECH, 600], [0, 1_000]),
    expected: [{ startMs: 700, endMs: 3_300 }],
  },
  {
    name: "two phrases over line noise",
    levels: createLevels([SPEECH, 1_000], [150, 2_000], [SPEECH, 1_000]),
    expected: [
      { startMs: 0, endMs: 1_300 },
      { startMs: 2_700, endMs: 4_000 },
    ],
  },
  {
    name: "a monologue, cut at its quietest moment",
    levels: createLevels([SPEECH, 20_000], [700, 20], [SPEECH, 19_980]),
    expected: [
      { startMs: 0, endMs: 20_000 },
      { startMs: 20_000, endMs: 40_000 },
    ],
  },
])("finds the utterances in $name", ({ levels, expected }) => {
  expect(findUtterances(levels)).toEqual(expected);
});

import { expect, test } from "vitest";

import { calculateSpamScore, findTopCategory } from "../../src/reputation/score";

test.each([
  { reportCount: 0, recentReporterCount: 0, expected: 0 },
  { reportCount: 1, recentReporterCount: 1, expected: 30 },
  { reportCount: 2, recentReporterCount: 2, expected: 52 },
  { reportCount: 3, recentReporterCount: 3, expected: 70 },
  { reportCount: 4, recentReporterCount: 4, expected: 86 },
  { reportCount: 5, recentReporterCount: 5, expected: 92 },
  { reportCount: 6, recentReporterCount: 6, expected: 96 },
  { reportCount: 7, recentReporterCount: 7, expected: 100 },
  { reportCount: 7, recentReporterCount: 0, expected: 60 },
  { reportCount: 100_000, recentReporterCount: 0, expected: 100 },
])("scores $reportCount reports, $recentReporterCount recent, as $expected", ({ expected, ...counts }) => {
  expect(calculateSpamScore(counts)).toBe(expected);
});

test.each([
  { counts: {}, expected: null },
  { counts: { scam: 1, survey: 2 }, expected: "survey" },
  { counts: { other: 2, ads: 2 }, expected: "ads" },
])("finds $expected as the top category of $counts", ({ counts, expected }) => {
  expect(findTopCategory({ scam: 0, ads: 0, loan: 0, survey: 0, other: 0, ...counts })).toBe(expected);
});

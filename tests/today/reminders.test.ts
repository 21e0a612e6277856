import { listUpcomingBirthdays } from "@/lib/today/birthdays";
import { listCallsToReturn } from "@/lib/today/calls-to-return";

test.each([
  { today: "2027-01-11", month: 1, day: 11, expected: [0] },
  { today: "2027-01-11", month: 1, day: 10, expected: [] },
  { today: "2027-01-11", month: 1, day: 18, expected: [] },
  { today: "2026-12-30", month: 1, day: 2, expected: [3] },
  { today: "2027-02-27", month: 2, day: 29, expected: [1] },
])("on $today, a birthday on $month/$day is $expected days away", ({ today, month, day, expected }) => {
  const birthdays = listUpcomingBirthdays([{ birthday: { month, day } }], Date.parse(`${today}T23:00`));

  expect(birthdays.map(({ daysLeft }) => daysLeft)).toEqual(expected);
});

test.each([
  { newestFirst: ["missed", "missed"], expected: [2] },
  { newestFirst: ["out", "missed"], expected: [] },
  { newestFirst: ["in", "missed"], expected: [] },
  { newestFirst: ["missed", "out", "missed"], expected: [1] },
  { newestFirst: ["rejected"], expected: [] },
])("the calls $newestFirst leave $expected to return", ({ newestFirst, expected }) => {
  const entries = newestFirst.map((direction) => ({ number: "+14155550142", direction }));

  expect(listCallsToReturn(entries).map(({ missedCount }) => missedCount)).toEqual(expected);
});

test("a missed call from a hidden number cannot be returned", () => {
  expect(listCallsToReturn([{ number: null, direction: "missed" }])).toEqual([]);
});

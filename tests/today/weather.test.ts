import { formatTemperature, formatWindSpeed, listUpcomingDays, listUpcomingHours } from "@/lib/today/weather";

const forecast = {
  utcOffsetSec: -8 * 3600,
  hours: ["02", "03", "04"].map((hour) => ({ startsAt: `2027-01-11T${hour}:00:00.000Z` })),
  days: ["09", "10", "11"].map((day) => ({ date: `2027-01-${day}` })),
};
const now = Date.parse("2027-01-11T03:30:00Z");

test.each([
  { temperatureC: 16, region: "US", expected: "61°" },
  { temperatureC: 16, region: "KR", expected: "16°" },
  { temperatureC: -0.3, region: "DE", expected: "0°" },
])("shows $temperatureC °C as $expected in $region", ({ temperatureC, region, expected }) => {
  expect(formatTemperature(temperatureC, region)).toBe(expected);
});

test.each([
  { region: "GB", expected: "10 mph" },
  { region: "FR", expected: "16 km/h" },
])("shows a wind of 16 km/h as $expected in $region", ({ region, expected }) => {
  expect(formatWindSpeed(16, region)).toBe(expected);
});

test("starts the hours at the present one, in the forecast's time zone", () => {
  expect(listUpcomingHours(forecast, now).map(({ label }) => label)).toEqual([
    "Now",
    expect.stringMatching(/^8\sPM$/),
  ]);
});

test("starts the days at the present one, in the forecast's time zone", () => {
  expect(listUpcomingDays(forecast, now).map(({ label }) => label)).toEqual(["Today", "Mon"]);
});

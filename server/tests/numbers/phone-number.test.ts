import fc from "fast-check";
import { getCountries, getCountryCallingCode } from "libphonenumber-js/max";
import { expect, test } from "vitest";

import { normalizeNumber, parseValidNumber } from "../../src/numbers/phone-number";

test.each([
  { text: "(202) 555-0190", homeRegion: "US", expected: "+12025550190" },
  { text: "12025550190", homeRegion: "US", expected: "+12025550190" },
  { text: "+14165550190", homeRegion: "US", expected: "+14165550190" },
  { text: "010-2000-0000", homeRegion: "KR", expected: "+821020000000" },
  { text: "+4407400123456", homeRegion: "US", expected: "+447400123456" },
  { text: "+9991234567", homeRegion: "US", expected: undefined },
  { text: "call 2025550190", homeRegion: "US", expected: undefined },
])("normalizes $text in $homeRegion to $expected", ({ text, homeRegion, expected }) => {
  expect(normalizeNumber(text, homeRegion)).toBe(expected);
});

test("normalizes unformatted digits exactly as the parser does, in every region", () => {
  const inputs = [fc.constantFrom(...getCountries()), fc.stringMatching(/^\d{7,11}$/), fc.boolean()];

  fc.assert(
    fc.property(...inputs, (region, digits, isInternational) => {
      const text = isInternational ? `+${getCountryCallingCode(region)}${digits}` : digits;
      expect(normalizeNumber(text, region)).toBe(parseValidNumber(text, region)?.number);
    }),
    { seed: 1, numRuns: 20_000 },
  );
});

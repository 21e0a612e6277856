import fc from "fast-check";
import { getCountries, getCountryCallingCode } from "libphonenumber-js";

import { matchHomeNumber } from "@/lib/numbers/home-number";
import { parseNumber } from "@/lib/numbers/phone-number";

const digitGroup = fc.stringMatching(/^[ (.-]?\d{2,4}[ )]?$/);

test.each(["2025550143", "(202) 555-0143", "1-202-555-0143", "+1 202.555.0143"])("matches %p", (text) => {
  expect(matchHomeNumber(text, "US")).toBe("+12025550143");
});

test.each([
  { text: "555-0143", region: "US" },
  { text: "+2025550143", region: "US" },
  { text: "2025550143,12", region: "US" },
  { text: "810508172", region: "TJ" },
  { text: "2079460000", region: "GB" },
])("leaves $text in $region to the parser", ({ text, region }) => {
  expect(matchHomeNumber(text, region)).toBeUndefined();
});

test("agrees with the parser on each number that it matches, in any region", () => {
  const property = fc.property(
    fc.oneof(fc.constant("US"), fc.constantFrom(...getCountries())),
    fc.constantFrom("", "CODE", "+CODE"),
    fc.array(digitGroup, { minLength: 3, maxLength: 4 }),
    (region, prefix, groups) => {
      const text = prefix.replace("CODE", getCountryCallingCode(region)) + groups.join("");
      const number = matchHomeNumber(text, region);
      fc.pre(number !== undefined);
      expect(number).toBe(parseNumber(text, region)?.number);
    },
  );

  fc.assert(property, { seed: 20270111, numRuns: 2_000 });
});

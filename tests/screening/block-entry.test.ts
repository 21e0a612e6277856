import { createNumberEntrySchema, createPrefixEntrySchema } from "@/lib/screening/block-entry";

test.each([
  { entry: "900", region: "US", expected: "+1900" },
  { entry: "1-900", region: "US", expected: "+1900" },
  { entry: "(202) 55", region: "US", expected: "+120255" },
  { entry: "+44", region: "US", expected: "+44" },
  { entry: "011 44 20", region: "US", expected: "+4420" },
  { entry: "01 62", region: "FR", expected: "+33162" },
  { entry: "020 7", region: "GB", expected: "+44207" },
])("normalizes the prefix $entry in $region", ({ entry, region, expected }) => {
  expect(createPrefixEntrySchema(region).parse({ entry })).toEqual({ entry: expected });
});

test.each(["", "+", "+1", "1", "abc", "*12"])("refuses the prefix %p", (entry) => {
  expect(createPrefixEntrySchema("US").safeParse({ entry }).success).toBe(false);
});

test.each([
  { entry: "(202) 555-0143", expected: "+12025550143" },
  { entry: "72345", expected: "72345" },
])("accepts the number $entry", ({ entry, expected }) => {
  expect(createNumberEntrySchema("US").parse({ entry })).toEqual({ entry: expected });
});

test.each(["", "0", "911", "*123#", "555-0143"])("refuses the number %p", (entry) => {
  expect(createNumberEntrySchema("US").safeParse({ entry }).success).toBe(false);
});

import { readFileSync } from "node:fs";

import { createCall } from "@/lib/calls/call";
import { getNumberKey, isInternationalNumber } from "@/lib/numbers/phone-number";
import { SPAM_CATEGORIES, SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { formatRulesFile } from "@/lib/system/rules-file";

import sampleCall from "./cellular-call-sample.json";
import numberCases from "./number-key-cases.json";

// The Kotlin tests of modules/telecom read the same files.

test.each(numberCases)("identifies $dialString in $homeRegion", ({ homeRegion, dialString, expected }) => {
  expect({
    key: getNumberKey(dialString, homeRegion),
    isInternational: isInternationalNumber(dialString, homeRegion),
  }).toEqual(expected);
});

test("a call from Kotlin has the fields and defaults of Call", () => {
  const { id, dialString, startedAt, screening } = sampleCall;

  expect(
    createCall({ id, dialString, startedAt, screening, transport: "cellular", direction: "in" }),
  ).toEqual(sampleCall);
});

test("writes the rules file that Kotlin reads", () => {
  const text = formatRulesFile({
    apiUrl: "https://api.example.com",
    homeRegion: "US",
    lastEmergencyCallAt: 1_700_000_000_000,
    rules: {
      spamThreshold: 60,
      categoryActions: { scam: "block", ads: "silence", loan: "warn", survey: "warn", other: "warn" },
      hiddenAction: "silence",
      internationalAction: "block",
      notInContactsAction: "allow",
      allowsRepeatCalls: true,
      blockedNumbers: new Set(["+12025550101", "22395"]),
      blockedPrefixes: new Set(["+1900"]),
      allowedNumbers: new Set(),
      ownReports: new Map([["+12025550102", "loan"]]),
    },
    reputations: [
      { number: "+12025550103", score: 90, reportCount: 12, topCategory: "scam" },
      { number: "+12025550104", score: 0, reportCount: 0, topCategory: null },
    ],
  });

  expect(text).toBe(readFileSync("tests/system/rules-file-sample.txt", "utf8"));
});

test.each(SPAM_CATEGORIES)("notifications word the %s warning as the screens do", (category) => {
  const strings = readFileSync("modules/telecom/android/src/main/res/values/strings.xml", "utf8");

  expect(strings).toContain(`"telecom_warning_${category}">${SPAM_CATEGORY_DETAILS[category].warning}<`);
});

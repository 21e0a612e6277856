import fc from "fast-check";

import { EMERGENCY_WINDOW_MS, evaluateCall } from "@/lib/screening/evaluate-call";

const NOW = 1_800_000_000_000;
const NUMBERS = ["+12025550143", "+19005550143", "+442079460000", "3922"];
const CATEGORIES = ["scam", "ads", "loan", "survey", "other"];
const RUN_OPTIONS = { seed: 20270111, numRuns: 5_000 };

const category = fc.constantFrom(...CATEGORIES);
const ruleAction = fc.constantFrom("allow", "silence", "block");
const earlierTime = fc.option(fc.integer({ min: NOW - 1e9, max: NOW + 1e6 }));
const createSetArbitrary = (values) => fc.subarray(values).map((subset) => new Set(subset));

const rules = fc.record({
  spamThreshold: fc.integer({ min: 10, max: 100 }),
  categoryActions: fc.record(
    Object.fromEntries(CATEGORIES.map((name) => [name, fc.constantFrom("warn", "silence", "block")])),
  ),
  hiddenAction: ruleAction,
  internationalAction: ruleAction,
  notInContactsAction: ruleAction,
  allowsRepeatCalls: fc.boolean(),
  blockedNumbers: createSetArbitrary(NUMBERS),
  blockedPrefixes: createSetArbitrary(["+1202", "+1900", "+44"]),
  allowedNumbers: createSetArbitrary(NUMBERS),
  ownReports: fc.array(fc.tuple(fc.constantFrom(...NUMBERS), category)).map((entries) => new Map(entries)),
});

const context = fc.record({
  number: fc.constantFrom(null, ...NUMBERS),
  isContact: fc.boolean(),
  isInternational: fc.boolean(),
  reputation: fc.option(fc.record({ score: fc.integer({ min: 0, max: 100 }), topCategory: category })),
  lastOutgoingCallAt: earlierTime,
  lastIncomingCallAt: earlierTime,
  lastEmergencyCallAt: earlierTime,
  now: fc.constant(NOW),
});

test("no settings block or silence a call within two hours of an emergency call", () => {
  const elapsedMs = fc.integer({ min: 0, max: EMERGENCY_WINDOW_MS });
  const property = fc.property(rules, context, elapsedMs, (anyRules, anyContext, anyElapsedMs) => {
    const { action } = evaluateCall(anyRules, { ...anyContext, lastEmergencyCallAt: NOW - anyElapsedMs });
    expect(["allow", "warn"]).toContain(action);
  });

  fc.assert(property, RUN_OPTIONS);
});

test("no settings stop or flag a contact that the user did not block", () => {
  const property = fc.property(rules, context, (anyRules, anyContext) => {
    fc.pre(anyContext.number !== null && !anyRules.blockedNumbers.has(anyContext.number));
    expect(evaluateCall(anyRules, { ...anyContext, isContact: true }).action).toBe("allow");
  });

  fc.assert(property, RUN_OPTIONS);
});

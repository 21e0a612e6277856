import { evaluateCall } from "@/lib/screening/evaluate-call";

import { cases, defaultContext, defaultRules } from "./evaluate-call-cases.json";

function createRules(overrides) {
  const rules = { ...defaultRules, ...overrides };
  return {
    ...rules,
    categoryActions: { ...defaultRules.categoryActions, ...overrides.categoryActions },
    blockedNumbers: new Set(rules.blockedNumbers),
    blockedPrefixes: new Set(rules.blockedPrefixes),
    allowedNumbers: new Set(rules.allowedNumbers),
    ownReports: new Map(Object.entries(rules.ownReports)),
  };
}

// EvaluateCallTest.kt runs the same table.
test.each(cases)("$name", ({ rules, context, expected }) => {
  expect(evaluateCall(createRules(rules), { ...defaultContext, ...context })).toEqual(expected);
});

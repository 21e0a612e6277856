import type { ReputationSummary } from "@/lib/api/types";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { evaluateCall, getSpamFlag, type ScreeningRules } from "@/lib/screening/evaluate-call";

/** The extension takes whole numbers with a country code, so no short codes. */
const E164_PATTERN = /^\+[1-9]\d{1,14}$/;

export interface DirectoryFacts {
  rules: ScreeningRules;
  reputationsByNumber: ReadonlyMap<string, ReputationSummary>;
  /** Null while the contacts cannot be read. */
  isContact: ((number: string) => boolean) | null;
  lastOutgoingCallTimes: ReadonlyMap<string, number>;
  lastEmergencyCallAt: number | null;
  now: number;
}

/** `label` is null for a number to block. `digits` is the E.164 number as an integer. */
export interface DirectoryEntry {
  digits: number;
  label: string | null;
}

/** Rules that match no list of whole numbers would apply to the listed ones only, so they are left out. */
function selectListRules(rules: ScreeningRules): ScreeningRules {
  return { ...rules, blockedPrefixes: new Set(), internationalAction: "allow", notInContactsAction: "allow" };
}

export function listCandidateNumbers({ rules, reputationsByNumber }: DirectoryFacts): string[] {
  return [...new Set([...rules.blockedNumbers, ...rules.ownReports.keys(), ...reputationsByNumber.keys()])];
}

/** Decides in advance what `evaluateCall` would for each of `numbers`. iOS cannot silence a call, so it labels it. */
export function createEntries(numbers: string[], facts: DirectoryFacts): DirectoryEntry[] {
  const rules = selectListRules(facts.rules);
  return numbers.flatMap((number) => {
    if (!E164_PATTERN.test(number) || facts.isContact?.(number)) return [];
    const context = {
      number,
      isContact: false,
      isInternational: false,
      reputation: facts.reputationsByNumber.get(number) ?? null,
      lastOutgoingCallAt: facts.lastOutgoingCallTimes.get(number) ?? null,
      lastIncomingCallAt: null,
      lastEmergencyCallAt: facts.lastEmergencyCallAt,
      now: facts.now,
    };
    const { action, reason } = evaluateCall(rules, context);
    // Without the contacts, any reported number could be one, so only the user's own choices are blocked.
    const isBlocked = action === "block" && (facts.isContact !== null || reason !== "spamScore");
    if (isBlocked) return { digits: Number(number), label: null };
    const flag = getSpamFlag(rules, context);
    return flag ? { digits: Number(number), label: SPAM_CATEGORY_DETAILS[flag.category].warning } : [];
  });
}

/** One line a number, in the ascending order that CallKit requires: the digits and, unless blocked, a tab and the label. */
export function formatEntries(entries: DirectoryEntry[]): string {
  const labels = new Map<number, string>();
  const sortedDigits = new Float64Array(entries.length);
  entries.forEach(({ digits, label }, index) => {
    sortedDigits[index] = digits;
    if (label !== null) labels.set(digits, label);
  });
  return Array.from(sortedDigits.sort(), (digits) =>
    labels.has(digits) ? `${digits}\t${labels.get(digits)}` : digits,
  ).join("\n");
}

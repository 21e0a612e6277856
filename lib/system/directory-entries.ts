import type { ReputationSummary } from "@/lib/api/types";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { mapInChunks } from "@/lib/runtime/chunks";
import {
  evaluateCall,
  getSpamFlag,
  type CallContext,
  type CallDecision,
  type ScreeningRules,
} from "@/lib/screening/evaluate-call";

/** The extension takes whole numbers with a country code, so no short codes. */
const E164_PATTERN = /^\+[1-9]\d{1,14}$/;

export interface DirectoryFacts {
  /** The result of `selectListRules`. */
  rules: ScreeningRules;
  reputationsByNumber: ReadonlyMap<string, ReputationSummary>;
  /** Null while the contacts cannot be read. */
  isContact: ((number: string) => boolean) | null;
  lastOutgoingCallTimes: ReadonlyMap<string, number>;
  lastEmergencyCallAt: number | null;
  now: number;
}

/** `label` is null for a number to block. `digits` is the E.164 number as an integer. */
interface DirectoryEntry {
  digits: number;
  label: string | null;
}

/** Rules that match no list of whole numbers would apply to the listed ones only, so they are left out. */
export function selectListRules(rules: ScreeningRules): ScreeningRules {
  return { ...rules, blockedPrefixes: new Set(), internationalAction: "allow", notInContactsAction: "allow" };
}

function createContext(number: string, facts: DirectoryFacts): CallContext {
  return {
    number,
    isContact: false,
    isInternational: false,
    reputation: facts.reputationsByNumber.get(number) ?? null,
    lastOutgoingCallAt: facts.lastOutgoingCallTimes.get(number) ?? null,
    lastIncomingCallAt: null,
    lastEmergencyCallAt: facts.lastEmergencyCallAt,
    now: facts.now,
  };
}

/** What `evaluateCall` decides, within the limits of a list. iOS cannot silence a call, so such a call warns. */
export function evaluateListedCall(number: string, facts: DirectoryFacts): CallDecision {
  if (facts.isContact?.(number)) return { action: "allow", reason: "contact" };
  if (!E164_PATTERN.test(number)) return { action: "allow", reason: "noRule" };
  const { action, reason } = evaluateCall(facts.rules, createContext(number, facts));
  // Without the contacts, any reported number could be one, so only the user's own choices are blocked.
  const isUnsafeBlock = action === "block" && reason === "spamScore" && facts.isContact === null;
  return { action: action === "silence" || isUnsafeBlock ? "warn" : action, reason };
}

function createEntry(number: string, facts: DirectoryFacts): DirectoryEntry | null {
  const { action } = evaluateListedCall(number, facts);
  if (action === "block") return { digits: Number(number), label: null };
  const flag = action === "warn" ? getSpamFlag(facts.rules, createContext(number, facts)) : null;
  return flag && { digits: Number(number), label: SPAM_CATEGORY_DETAILS[flag.category].warning };
}

/** At most one entry for each blocked, reported or cached number. */
export async function createEntries(facts: DirectoryFacts): Promise<DirectoryEntry[]> {
  const { rules, reputationsByNumber } = facts;
  const otherNumbers = new Set([...rules.ownReports.keys(), ...reputationsByNumber.keys()]);
  const numbers = [
    ...rules.blockedNumbers,
    ...[...otherNumbers].filter((number) => !rules.blockedNumbers.has(number)),
  ];
  const entries = await mapInChunks(numbers, (number) => createEntry(number, facts));
  return entries.filter((entry) => entry !== null);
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

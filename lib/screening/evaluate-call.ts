import type { SpamCategory } from "@/lib/api/types";

const MINUTE_MS = 60_000;
export const EMERGENCY_WINDOW_MS = 120 * MINUTE_MS;
const RECENTLY_CALLED_WINDOW_MS = 7 * 24 * 60 * MINUTE_MS;
/** Robots redial at once, so a repeat call is urgent only after this delay. */
const REPEAT_CALL_MIN_DELAY_MS = 30_000;
const REPEAT_CALL_WINDOW_MS = 5 * MINUTE_MS;

/** From the least strict to the strictest. */
const ACTIONS = ["allow", "warn", "silence", "block"] as const;

export type ScreeningAction = (typeof ACTIONS)[number];
export type SpamAction = Exclude<ScreeningAction, "allow">;
export type RuleAction = Exclude<ScreeningAction, "warn">;

export type ScreeningReason =
  | "emergencyCallback"
  | "blockList"
  | "contact"
  | "allowList"
  | "recentlyCalled"
  | "repeatCall"
  | "hiddenNumber"
  | "blockedPrefix"
  | "ownReport"
  | "spamScore"
  | "international"
  | "notInContacts"
  | "noRule";

export interface CallDecision {
  action: ScreeningAction;
  reason: ScreeningReason;
}

/** Numbers are keys as `getNumberKey` returns them. Prefixes are in E.164 form, such as `+1900`. */
export interface ScreeningRules {
  spamThreshold: number;
  categoryActions: Record<SpamCategory, SpamAction>;
  hiddenAction: RuleAction;
  internationalAction: RuleAction;
  notInContactsAction: RuleAction;
  allowsRepeatCalls: boolean;
  blockedNumbers: ReadonlySet<string>;
  blockedPrefixes: ReadonlySet<string>;
  allowedNumbers: ReadonlySet<string>;
  ownReports: ReadonlyMap<string, SpamCategory>;
}

/** Times are epoch milliseconds. `number` is null for a hidden number. */
export interface CallContext {
  number: string | null;
  isContact: boolean;
  isInternational: boolean;
  reputation: { score: number; topCategory: SpamCategory | null } | null;
  lastOutgoingCallAt: number | null;
  lastIncomingCallAt: number | null;
  lastEmergencyCallAt: number | null;
  now: number;
}

export interface SpamFlag {
  category: SpamCategory;
  reason: "ownReport" | "spamScore";
}

/** Returns null unless the caller is shown as spam. Contacts and allowed numbers never are. */
export function getSpamFlag(
  rules: Pick<ScreeningRules, "spamThreshold" | "allowedNumbers" | "ownReports">,
  { number, isContact, reputation }: Pick<CallContext, "number" | "isContact" | "reputation">,
): SpamFlag | null {
  if (number === null || isContact || rules.allowedNumbers.has(number)) return null;
  const ownCategory = rules.ownReports.get(number);
  if (ownCategory) return { category: ownCategory, reason: "ownReport" };
  if (!reputation?.topCategory || reputation.score < rules.spamThreshold) return null;
  return { category: reputation.topCategory, reason: "spamScore" };
}

function isWithin(time: number | null, now: number, maxAgeMs: number, minAgeMs = 0): boolean {
  return time !== null && now - time >= minAgeMs && now - time <= maxAgeMs;
}

function hasBlockedPrefix(rules: ScreeningRules, number: string): boolean {
  for (let length = 1; length <= number.length; length += 1) {
    if (rules.blockedPrefixes.has(number.slice(0, length))) return true;
  }
  return false;
}

function findExemption(rules: ScreeningRules, context: CallContext): ScreeningReason | null {
  const { number, now } = context;
  if (number === null) return null;
  if (context.isContact) return "contact";
  if (rules.allowedNumbers.has(number)) return "allowList";
  if (isWithin(context.lastOutgoingCallAt, now, RECENTLY_CALLED_WINDOW_MS)) return "recentlyCalled";
  const isRepeatCall = isWithin(
    context.lastIncomingCallAt,
    now,
    REPEAT_CALL_WINDOW_MS,
    REPEAT_CALL_MIN_DELAY_MS,
  );
  return rules.allowsRepeatCalls && isRepeatCall ? "repeatCall" : null;
}

function listMatchingRules(
  rules: ScreeningRules,
  context: CallContext,
  flag: SpamFlag | null,
): CallDecision[] {
  const { number } = context;
  const decisions: CallDecision[] = [];
  if (number === null) decisions.push({ action: rules.hiddenAction, reason: "hiddenNumber" });
  else if (hasBlockedPrefix(rules, number)) decisions.push({ action: "block", reason: "blockedPrefix" });
  if (flag) decisions.push({ action: rules.categoryActions[flag.category], reason: flag.reason });
  if (context.isInternational) decisions.push({ action: rules.internationalAction, reason: "international" });
  decisions.push({ action: rules.notInContactsAction, reason: "notInContacts" });
  return decisions;
}

/** Decides what happens to an incoming call. The Kotlin `evaluateCall` must agree; one case table tests both. */
export function evaluateCall(rules: ScreeningRules, context: CallContext): CallDecision {
  const flag = getSpamFlag(rules, context);
  // An exempt call always rings, but a flagged number keeps its warning.
  const ringAction = flag ? "warn" : "allow";

  if (isWithin(context.lastEmergencyCallAt, context.now, EMERGENCY_WINDOW_MS)) {
    return { action: ringAction, reason: "emergencyCallback" };
  }
  if (context.number !== null && rules.blockedNumbers.has(context.number)) {
    return { action: "block", reason: "blockList" };
  }
  const exemption = findExemption(rules, context);
  if (exemption) return { action: ringAction, reason: exemption };

  // The strictest rule wins, and the earliest one breaks a tie.
  let decision: CallDecision = { action: "allow", reason: "noRule" };
  for (const candidate of listMatchingRules(rules, context, flag)) {
    if (ACTIONS.indexOf(candidate.action) > ACTIONS.indexOf(decision.action)) decision = candidate;
  }
  return decision;
}

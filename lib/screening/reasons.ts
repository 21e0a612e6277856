import type { ScreeningReason } from "./evaluate-call";

/** `label` names the rule in a call's row, and `explanation` says why it applies to a number. */
export const REASON_TEXTS: Record<ScreeningReason, { label: string; explanation: string }> = {
  emergencyCallback: {
    label: "After an emergency call",
    explanation: "Every call rings for two hours after you call emergency services.",
  },
  blockList: { label: "On your block list", explanation: "This number is on your block list." },
  contact: { label: "In your contacts", explanation: "This number is in your contacts." },
  allowList: { label: "Always allowed", explanation: "You chose to always allow this number." },
  recentlyCalled: { label: "You called recently", explanation: "You called this number in the last 7 days." },
  repeatCall: {
    label: "Repeat call",
    explanation: "This number called a few minutes ago, so it may be urgent.",
  },
  hiddenNumber: { label: "Hidden number", explanation: "The caller hides their number." },
  blockedPrefix: {
    label: "Blocked prefix",
    explanation: "This number starts with a prefix that you blocked.",
  },
  ownReport: { label: "You reported it", explanation: "You reported this number." },
  spamScore: { label: "Reported as spam", explanation: "Its spam score reaches your warning threshold." },
  international: {
    label: "International number",
    explanation: "Your rule for international numbers applies.",
  },
  notInContacts: {
    label: "Not in your contacts",
    explanation: "Your rule for everyone outside your contacts applies.",
  },
  noRule: {
    label: "No rule applies",
    explanation: "None of your rules applies, and it isn’t flagged as spam.",
  },
};

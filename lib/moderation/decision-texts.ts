import type { Decision, QueueItem } from "./queue";

interface DecisionText {
  label: string;
  question: string;
  /** What the decision does for everyone, shown before it is confirmed. */
  consequence: string;
}

const DECISION_TEXTS = {
  dispute: {
    approve: {
      label: "Clear label",
      question: "Clear the spam label?",
      consequence: "All reports of this number are removed, for everyone.",
    },
    reject: {
      label: "Keep label",
      question: "Keep the spam label?",
      consequence: "The reports stay, and callers are still warned.",
    },
  },
  edit: {
    approve: {
      label: "Approve",
      question: "Approve this suggestion?",
      consequence: "Everyone sees the change at once.",
    },
    reject: {
      label: "Reject",
      question: "Reject this suggestion?",
      consequence: "The directory stays as it is.",
    },
  },
  changeReview: {
    approve: {
      label: "Keep",
      question: "Keep this change?",
      consequence: "The change stays. You can verify the business on its page.",
    },
    reject: {
      label: "Undo",
      question: "Undo this change?",
      consequence: "The listing goes back to how it was.",
    },
  },
  listingReview: {
    approve: {
      label: "Keep",
      question: "Keep this listing?",
      consequence: "The business stays in the directory.",
    },
    reject: {
      label: "Remove",
      question: "Remove this listing?",
      consequence: "The business is removed from the directory.",
    },
  },
} satisfies Record<string, Record<Decision, DecisionText>>;

export function getDecisionTexts(item: QueueItem): Record<Decision, DecisionText> {
  if (item.kind !== "review") return DECISION_TEXTS[item.kind];
  return item.before ? DECISION_TEXTS.changeReview : DECISION_TEXTS.listingReview;
}

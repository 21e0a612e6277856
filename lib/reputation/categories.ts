import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import type { SpamCategory } from "@/lib/api/types";

export const SPAM_CATEGORIES = ["scam", "ads", "loan", "survey", "other"] as const satisfies SpamCategory[];

interface CategoryDetails {
  label: string;
  /** The title of a warning. */
  warning: string;
  /** Completes "most of them for …". */
  topic: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const SPAM_CATEGORY_DETAILS: Record<SpamCategory, CategoryDetails> = {
  scam: {
    label: "Scam",
    warning: "Likely scam",
    topic: "scams",
    description: "Fraud, threats or impersonation",
    icon: "gpp-maybe",
    tone: "danger",
  },
  ads: {
    label: "Ads",
    warning: "Likely advertising",
    topic: "advertising",
    description: "Sales pitches and telemarketing",
    icon: "campaign",
    tone: "warning",
  },
  loan: {
    label: "Loan",
    warning: "Likely loan offer",
    topic: "loan offers",
    description: "Loans, credit or debt collection",
    icon: "payments",
    tone: "warning",
  },
  survey: {
    label: "Survey",
    warning: "Likely survey",
    topic: "surveys",
    description: "Polls and market research",
    icon: "poll",
    tone: "warning",
  },
  other: {
    label: "Other",
    warning: "Likely spam",
    topic: "unwanted calls",
    description: "Robocalls, silent calls and anything else",
    icon: "report",
    tone: "warning",
  },
};

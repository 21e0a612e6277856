import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import type { ScreeningAction } from "@/lib/screening/evaluate-call";

interface ActionDetails {
  /** Names the action as a rule's setting. */
  title: string;
  subtitle: string;
  /** Names the action as the result of a check. */
  outcome: string;
  icon: IconName;
  tone: Tone;
}

export const ACTION_DETAILS: Record<ScreeningAction, ActionDetails> = {
  allow: {
    title: "Ring",
    subtitle: "Rings as usual",
    outcome: "It would ring",
    icon: "ring-volume",
    tone: "success",
  },
  warn: {
    title: "Warn",
    subtitle: "Rings, with a warning",
    outcome: "It would ring with a warning",
    icon: "gpp-maybe",
    tone: "warning",
  },
  silence: {
    title: "Silence",
    subtitle: "Shows on screen without a sound",
    outcome: "It would be silenced",
    icon: "notifications-off",
    tone: "muted",
  },
  block: {
    title: "Block",
    subtitle: "Rejected without ringing",
    outcome: "It would be blocked",
    icon: "block",
    tone: "danger",
  },
};

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { REASON_TEXTS } from "@/lib/screening/reasons";

import type { CallLogEntry } from "./tables";

export type Outcome = CallLogEntry["direction"] | "blocked" | "silenced";

export const OUTCOME_DETAILS: Record<Outcome, { label: string; icon: IconName; tone: Tone }> = {
  in: { label: "Incoming", icon: "call-received", tone: "success" },
  out: { label: "Outgoing", icon: "call-made", tone: "primary" },
  missed: { label: "Missed", icon: "call-missed", tone: "danger" },
  rejected: { label: "Declined", icon: "call-end", tone: "muted" },
  blocked: { label: "Blocked", icon: "block", tone: "muted" },
  silenced: { label: "Silenced", icon: "notifications-off", tone: "muted" },
};

export function getOutcome({ direction, screeningAction }: CallLogEntry): Outcome {
  if (screeningAction === "block") return "blocked";
  return screeningAction === "silence" && direction === "missed" ? "silenced" : direction;
}

/** The rule that blocked or silenced the call, or null if none did. */
export function getStoppingRule(entry: CallLogEntry): string | null {
  if (!["blocked", "silenced"].includes(getOutcome(entry))) return null;
  return entry.screeningReason ? REASON_TEXTS[entry.screeningReason].label : "By your phone";
}

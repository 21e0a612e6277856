import { FIXED_COLORS, PALETTES } from "@/constants/tokens";
import type { SpamLabel } from "@/lib/callers/caller";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";

const DANGER_COLORS = {
  backdrop: ["#7D1410", "#2A0A0E", FIXED_COLORS.ink],
  emblem: FIXED_COLORS.end,
  meter: PALETTES.dark.danger,
} as const;
const WARNING_COLORS = {
  backdrop: ["#6B3800", "#271606", FIXED_COLORS.ink],
  emblem: "#D97400",
  meter: PALETTES.dark.warning,
} as const;

export function getWarningColors({ category }: SpamLabel) {
  return SPAM_CATEGORY_DETAILS[category].tone === "danger" ? DANGER_COLORS : WARNING_COLORS;
}

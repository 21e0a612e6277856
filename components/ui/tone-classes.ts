import type { Tone } from "@/constants/tokens";

// Tailwind only generates class names that appear whole in the source.
export const TINT_CLASSES: Record<Tone, string> = {
  primary: "bg-primary-tint",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
  muted: "bg-muted-tint",
};

export const FILL_CLASSES: Record<Tone, string> = {
  primary: "bg-primary",
  success: "bg-success",
  warning: "bg-warning",
  danger: "bg-danger",
  muted: "bg-muted",
};

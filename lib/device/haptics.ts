import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { runInBackground } from "@/lib/runtime/background";

export function playKeyHaptic(): void {
  runInBackground(impactAsync(ImpactFeedbackStyle.Light));
}

export function playActionHaptic(): void {
  runInBackground(impactAsync(ImpactFeedbackStyle.Medium));
}

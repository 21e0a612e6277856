import type { Runtime } from "@/lib/runtime/runtime";

export function completeOnboarding({ contacts }: Runtime): Promise<void> {
  return contacts.onboarding.save({ isComplete: true });
}

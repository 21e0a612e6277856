import { differenceInCalendarDays } from "date-fns";

import type { User } from "@/lib/api/types";

const REMINDER_DAYS = 14;

export type SubscriberStatus =
  | { kind: "unverified" }
  | { kind: "expired"; expiresAt: number }
  | { kind: "verified"; expiresAt: number; remainingDays: number; isExpiringSoon: boolean };

/** The stored user can be days old on a phone that was offline, so the expiry is also checked here. */
export function getSubscriberStatus(user: User | null, now: number): SubscriberStatus {
  if (!user?.subscriberExpiresAt) return { kind: "unverified" };
  const expiresAt = Date.parse(user.subscriberExpiresAt);
  if (!user.isSubscriber || now >= expiresAt) return { kind: "expired", expiresAt };

  const remainingDays = differenceInCalendarDays(expiresAt, now);
  return { kind: "verified", expiresAt, remainingDays, isExpiringSoon: remainingDays <= REMINDER_DAYS };
}

/** "today", "tomorrow" or "in 9 days" */
export function formatRemainingDays(remainingDays: number): string {
  return ["today", "tomorrow"][remainingDays] ?? `in ${remainingDays} days`;
}

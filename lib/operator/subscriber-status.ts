import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { User } from "@/lib/api/types";

const REMINDER_DAYS = 14;

export interface VerifiedStatus {
  kind: "verified";
  expiresAt: number;
  remainingDays: number;
  isExpiringSoon: boolean;
}

export type SubscriberStatus =
  { kind: "unverified" } | { kind: "expired"; expiresAt: number } | VerifiedStatus;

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

/** The reminders before and after one expiry have different IDs, so dismissing the first leaves the second. */
export function getReminder(status: SubscriberStatus): { id: string; message: string } | null {
  if (status.kind === "unverified") return null;
  const id = `${status.kind}:${status.expiresAt}`;
  if (status.kind === "expired") return { id, message: "Your subscriber verification has expired" };
  const message = `Your subscriber verification expires ${formatRemainingDays(status.remainingDays)}`;
  return status.isExpiringSoon ? { id, message } : null;
}

import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import { formatDay } from "@/lib/text/format";

/** "Just now", "12 min ago", "3 h ago", and from 24 hours on the day. */
export function formatAge(time: number, now: number): string {
  const minutes = differenceInMinutes(now, time);
  const hours = differenceInHours(now, time);
  if (minutes < 1) return "Just now";
  if (hours < 1) return `${minutes} min ago`;
  return hours < 24 ? `${hours} h ago` : formatDay(time, now);
}

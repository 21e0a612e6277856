import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";

const DAYS_PER_WEEK = 7;

// Creating a formatter is slow on Hermes, so each one is created once.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: "long" });
const dateFormat = new Intl.DateTimeFormat(undefined, { month: "long", day: "numeric" });
const dateWithYearFormat = new Intl.DateTimeFormat(undefined, {
  month: "long",
  day: "numeric",
  year: "numeric",
});
const countFormat = new Intl.NumberFormat();

/** "9:12 AM" */
export function formatTime(time: number | Date): string {
  return timeFormat.format(time);
}

/** "Today", "Yesterday", "Friday", "January 3" or "December 24, 2026" */
export function formatDay(time: number | Date, now: number = Date.now()): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  if (dayCount > 0 && dayCount < DAYS_PER_WEEK) return weekdayFormat.format(time);
  return (isSameYear(time, now) ? dateFormat : dateWithYearFormat).format(time);
}

/** "Today, 9:12 AM" */
export function formatDayAndTime(time: number | Date): string {
  return `${formatDay(time)}, ${formatTime(time)}`;
}

/** "02:14" or "1:02:14" */
export function formatTimer(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = String(Math.floor(wholeSec / 60) % 60).padStart(2, "0");
  const seconds = String(wholeSec % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** "42 sec", "4 min" or "1 h 5 min" */
export function formatDuration(totalSec: number): string {
  if (totalSec < 60) return `${Math.round(totalSec)} sec`;
  const minutes = Math.round(totalSec / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "1 report" or "1,300 reports" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** "MA" for "Maya Alvarez". Empty if `name` has no word that starts with a letter. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ""].join("").toUpperCase();
}

/** "Mobile · 4 min", without the parts that are empty. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

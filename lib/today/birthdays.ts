import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";

import type { Contact } from "@/lib/contacts/contact";

const LOOKAHEAD_DAYS = 7;

const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: "long" });

export interface UpcomingBirthday {
  contact: Contact;
  date: Date;
  daysLeft: number;
}

/** February 29 becomes February 28 in other years. */
function getBirthdayInYear({ month, day }: NonNullable<Contact["birthday"]>, year: number): Date {
  return new Date(year, month - 1, Math.min(day, getDaysInMonth(new Date(year, month - 1))));
}

/** The birthdays of today and the next six days, soonest first. */
export function listUpcomingBirthdays(contacts: Contact[], now: number): UpcomingBirthday[] {
  const year = new Date(now).getFullYear();
  return contacts
    .flatMap((contact) => {
      const { birthday } = contact;
      const dates = birthday
        ? [getBirthdayInYear(birthday, year), getBirthdayInYear(birthday, year + 1)]
        : [];
      return dates.map((date) => ({ contact, date, daysLeft: differenceInCalendarDays(date, now) }));
    })
    .filter(({ daysLeft }) => daysLeft >= 0 && daysLeft < LOOKAHEAD_DAYS)
    .sort((first, second) => first.daysLeft - second.daysLeft);
}

export function formatBirthday({ date, daysLeft }: UpcomingBirthday): string {
  return `Birthday ${["today", "tomorrow"][daysLeft] ?? `on ${weekdayFormat.format(date)}`}`;
}

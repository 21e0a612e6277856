import { addDays } from "date-fns/addDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";

import type { Contact } from "@/lib/contacts/contact";

const LOOKAHEAD_DAYS = 7;

const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: "long" });

export interface UpcomingBirthday {
  contact: Contact;
  date: Date;
  daysLeft: number;
}

/** The birthdays of today and the next six days, soonest first. February 29 becomes February 28 in other years. */
export function listUpcomingBirthdays(contacts: Contact[], now: number): UpcomingBirthday[] {
  const contactsWithBirthday = contacts.filter(({ birthday }) => birthday !== null);
  return Array.from({ length: LOOKAHEAD_DAYS }, (_, daysLeft) => {
    const date = addDays(now, daysLeft);
    const [month, day, lastDay] = [date.getMonth() + 1, date.getDate(), getDaysInMonth(date)];
    return contactsWithBirthday
      .filter(({ birthday }) => birthday?.month === month && Math.min(birthday.day, lastDay) === day)
      .map((contact) => ({ contact, date, daysLeft }));
  }).flat();
}

export function formatBirthday({ date, daysLeft }: UpcomingBirthday): string {
  return `Birthday ${["today", "tomorrow"][daysLeft] ?? `on ${weekdayFormat.format(date)}`}`;
}

import type { CountryCode } from "libphonenumber-js";

import { getNumberKey, splitDialString } from "@/lib/numbers/phone-number";

import type { Contact, ContactMatch } from "./contact";

export const NUMBER_SUFFIX_LENGTH = 6;

/** The last digits, which every spelling of a number shares. */
export function getNumberSuffix(dialString: string): string {
  return splitDialString(dialString).base.replace(/\D/g, "").slice(-NUMBER_SUFFIX_LENGTH);
}

export type FindContact = (dialString: string) => ContactMatch | undefined;

/** Parsing thousands of numbers takes seconds on a phone, so only those with the caller's suffix are parsed. */
export function createNumberIndex(contacts: Contact[], homeRegion: CountryCode): FindContact {
  const matchesBySuffix = new Map<string, ContactMatch[]>();
  for (const contact of contacts) {
    for (const phone of contact.phones) {
      const suffix = getNumberSuffix(phone.number);
      if (suffix) matchesBySuffix.set(suffix, [...(matchesBySuffix.get(suffix) ?? []), { contact, phone }]);
    }
  }

  return (dialString) =>
    matchesBySuffix
      .get(getNumberSuffix(dialString))
      ?.find(({ phone }) => getNumberKey(phone.number, homeRegion) === getNumberKey(dialString, homeRegion));
}

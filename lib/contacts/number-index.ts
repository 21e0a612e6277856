import type { CountryCode } from "libphonenumber-js";

import { convertToDialString } from "@/lib/keypad/dial-text";
import { getNumberKey, splitDialString } from "@/lib/numbers/phone-number";

import type { Contact, ContactMatch } from "./contact";

export const NUMBER_SUFFIX_LENGTH = 6;

/** A saved number can have an extension or letters. Most have neither, and skip the conversion. */
function normalizeNumber(text: string): string {
  return /[^\d\s()+.-]/.test(text) ? convertToDialString(text) : text;
}

/** The last digits, which every spelling of a number shares. */
export function getNumberSuffix(dialString: string): string {
  return splitDialString(normalizeNumber(dialString)).base.replace(/\D/g, "").slice(-NUMBER_SUFFIX_LENGTH);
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

  const getKey = (text: string) => getNumberKey(normalizeNumber(text), homeRegion);
  return (dialString) =>
    matchesBySuffix
      .get(getNumberSuffix(dialString))
      ?.find(({ phone }) => getKey(phone.number) === getKey(dialString));
}

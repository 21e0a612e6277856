import type { Contact, ContactMatch, ContactPhone } from "@/lib/contacts/contact";
import { normalizeForSearch } from "@/lib/text/normalize";

/** The digit of each letter from a to z. */
const LETTER_DIGITS = "22233344455566677778889999";
const MIN_NUMBER_QUERY_LENGTH = 3;

/** The keys that spell `word`. Characters without a key, such as an apostrophe, are skipped. */
export function convertToT9(word: string): string {
  return normalizeForSearch(word)
    .replace(/[^a-z\d]/g, "")
    .replace(/[a-z]/g, (letter) => LETTER_DIGITS.charAt(letter.charCodeAt(0) - "a".charCodeAt(0)));
}

export interface T9Entry {
  contact: Contact;
  firstPhone: ContactPhone;
  /** The name's keys from each word to the end, each run preceded by a space. */
  nameKeys: string;
  /** The digits of each number, separated by spaces. */
  numberKeys: string;
}

export interface T9Match extends ContactMatch {
  matchedField: "name" | "number";
}

export function splitWords(name: string): string[] {
  return name.split(/[\s-]/);
}

function getDigits(phone: ContactPhone): string {
  return phone.number.replace(/\D/g, "");
}

function createNameKeys(name: string): string {
  const wordKeys = splitWords(name).map(convertToT9);
  return wordKeys.map((_, index) => ` ${wordKeys.slice(index).join("")}`).join("");
}

export function createT9Index(contacts: Contact[]): T9Entry[] {
  return contacts.flatMap((contact) => {
    const [firstPhone] = contact.phones;
    if (!firstPhone) return [];
    return {
      contact,
      firstPhone,
      nameKeys: createNameKeys(contact.name),
      numberKeys: contact.phones.map(getDigits).join(" "),
    };
  });
}

/**
 * Returns at most `limit` matches: first names, then later words, then numbers.
 * `nationalDigits` is `digits` without its country or trunk prefix, so that any spelling of a number matches.
 */
export function searchT9Index(
  index: T9Entry[],
  digits: string,
  nationalDigits: string,
  limit: number,
): T9Match[] {
  const nameQuery = ` ${digits}`;
  const searchesNumbers = nationalDigits.length >= MIN_NUMBER_QUERY_LENGTH;
  const firstWordMatches: T9Match[] = [];
  const laterWordMatches: T9Match[] = [];
  const numberMatches: T9Match[] = [];

  for (let entryIndex = 0; entryIndex < index.length && firstWordMatches.length < limit; entryIndex += 1) {
    const entry = index[entryIndex] as T9Entry;
    const nameOffset = entry.nameKeys.indexOf(nameQuery);
    if (nameOffset !== -1) {
      const matches = nameOffset === 0 ? firstWordMatches : laterWordMatches;
      if (matches.length < limit)
        matches.push({ contact: entry.contact, phone: entry.firstPhone, matchedField: "name" });
    } else if (searchesNumbers && numberMatches.length < limit && entry.numberKeys.includes(nationalDigits)) {
      const phone = entry.contact.phones.find((candidate) => getDigits(candidate).includes(nationalDigits));
      numberMatches.push({
        contact: entry.contact,
        phone: phone ?? entry.firstPhone,
        matchedField: "number",
      });
    }
  }
  return [...firstWordMatches, ...laterWordMatches, ...numberMatches].slice(0, limit);
}

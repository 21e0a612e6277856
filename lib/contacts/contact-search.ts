import type { CountryCode } from "libphonenumber-js";

import { parseNumber } from "@/lib/numbers/phone-number";
import { normalizeForSearch } from "@/lib/text/normalize";

import type { Contact } from "./contact";

/** The section of names that do not start with a letter. */
const OTHER_SECTION = "#";

const NUMBER_QUERY_PATTERN = /^[\d\s()+.-]*\d[\d\s()+.-]*$/;

export interface ContactEntry {
  contact: Contact;
  section: string;
  /** The words of the name and then of the company, each preceded by a space. */
  searchText: string;
  /** The digits of each number, separated by spaces. */
  digits: string;
}

/** Lower-case words without accents. Apostrophes and periods are dropped, so "O'Connor" is one word. */
export function splitSearchWords(text: string): string[] {
  return normalizeForSearch(text)
    .replace(/['’.]/g, "")
    .split(/[\s,;:!?"“”()/-]+/)
    .filter(Boolean);
}

/** Scripts without case, such as Chinese, have too many initials for an index. */
function getSection(searchText: string): string {
  const initial = searchText.charAt(1);
  return initial.toUpperCase() === initial ? OTHER_SECTION : initial.toUpperCase();
}

function compareEntries(left: ContactEntry, right: ContactEntry): number {
  const sectionOrder = Number(left.section === OTHER_SECTION) - Number(right.section === OTHER_SECTION);
  if (sectionOrder !== 0 || left.searchText === right.searchText) return sectionOrder;
  return left.searchText < right.searchText ? -1 : 1;
}

/** The contacts in alphabetical order, with the keys that search compares. */
export function createContactIndex(contacts: Contact[]): ContactEntry[] {
  return contacts
    .map((contact) => {
      const searchText = ` ${splitSearchWords(`${contact.name} ${contact.company ?? ""}`).join(" ")}`;
      const digits = contact.phones.map(({ number }) => number.replace(/\D/g, "")).join(" ");
      return { contact, section: getSection(searchText), searchText, digits };
    })
    .sort(compareEntries);
}

const indexesByContacts = new WeakMap<Contact[], ContactEntry[]>();

/** Creates the index once for each read of the address book, however many screens use it. */
export function getContactIndex(contacts: Contact[]): ContactEntry[] {
  const index = indexesByContacts.get(contacts) ?? createContactIndex(contacts);
  indexesByContacts.set(contacts, index);
  return index;
}

function searchNumbers(index: ContactEntry[], query: string, homeRegion: CountryCode): ContactEntry[] {
  const digits = parseNumber(query, homeRegion)?.nationalNumber ?? query.replace(/\D/g, "");
  const word = ` ${query.trim()}`;
  return index.filter((entry) => entry.digits.includes(digits) || entry.searchText.includes(word));
}

function searchNames(index: ContactEntry[], query: string): ContactEntry[] {
  const [firstWord, ...otherWords] = splitSearchWords(query);
  if (firstWord === undefined) return index;
  const wordStart = ` ${firstWord}`;
  const firstWordMatches: ContactEntry[] = [];
  const laterWordMatches: ContactEntry[] = [];
  const innerMatches: ContactEntry[] = [];

  for (const entry of index.filter(({ searchText }) => searchText.includes(firstWord))) {
    if (otherWords.length > 0 && !otherWords.every((word) => entry.searchText.includes(word))) continue;
    const offset = entry.searchText.indexOf(wordStart);
    if (offset === 0) firstWordMatches.push(entry);
    else if (offset > 0) laterWordMatches.push(entry);
    else innerMatches.push(entry);
  }
  return firstWordMatches.concat(laterWordMatches, innerMatches);
}

/** Finds a number by any run of its digits, and a name by its words in any order. Names that start with the query come first. */
export function searchContacts(
  index: ContactEntry[],
  query: string,
  homeRegion: CountryCode,
): ContactEntry[] {
  return NUMBER_QUERY_PATTERN.test(query)
    ? searchNumbers(index, query, homeRegion)
    : searchNames(index, query);
}

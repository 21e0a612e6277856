import { remove as removeAccents } from "remove-accents";

/** Lower case without accents, for search: "Łukasz" and "Stéphane" become "lukasz" and "stephane". */
export function normalizeForSearch(text: string): string {
  return removeAccents(text.normalize("NFC")).toLowerCase();
}

import type { CountryCode } from "libphonenumber-js/max";

import { normalizeNumber } from "../numbers/phone-number";
import { InvalidRowError } from "./csv-rows";

/** Spreadsheets keep a number as text with `'…` or `="…"`, or give it thousands commas or a zero fraction. */
const SPREADSHEET_MARKUP_PATTERN = /^['=]"?|"$|,(?=\d{3}\b)|(?<=^\+?\d{7,})[.,]0{1,2}$/g;
const SCIENTIFIC_NOTATION_PATTERN = /^[\d.,]+e\+?\d+$/i;

/** Returns the E.164 form of a cell, or `undefined` if it holds no valid number. */
export function parseNumberCell(text: string, homeRegion: CountryCode): string | undefined {
  return normalizeNumber(text.replaceAll(SPREADSHEET_MARKUP_PATTERN, ""), homeRegion);
}

/** Returns the E.164 form of a cell, or throws InvalidRowError. */
export function requireNumberCell(text: string, homeRegion: CountryCode): string {
  const number = parseNumberCell(text, homeRegion);
  if (number) return number;
  if (text === "") throw new InvalidRowError("number is empty");
  const problem = SCIENTIFIC_NOTATION_PATTERN.test(text)
    ? "is in scientific notation; format the column as text"
    : `is not a full phone number (HOME_REGION is ${homeRegion})`;
  throw new InvalidRowError(`number ${JSON.stringify(text)} ${problem}`);
}

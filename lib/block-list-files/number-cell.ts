import { isSupportedCountry, type CountryCode } from "libphonenumber-js";

import { matchHomeNumber } from "@/lib/numbers/home-number";
import { isEmergencyNumber, parseNumber } from "@/lib/numbers/phone-number";
import { coversHomeRegion, SHORT_CODE_PATTERN } from "@/lib/screening/block-entry";

export const PREFIX_WILDCARD = "*";

const DATE_PATTERN = /^(\d{4}[-/.]\d{1,2}[-/.]\d{1,2}|\d{1,2}[-/.]\d{1,2}[-/.](19|20)\d{2})$/;
/** Matches the common cells that `cleanCell` would leave unchanged, such as "+12025550143" and "(202) 555-0143". */
const PLAIN_CELL_PATTERN = /^(\+?\d*|[+(\d][\d ()]*-[\d-]*\d)$/;
const SCIENTIFIC_PATTERN = /^(\d)(?:[.,](\d+))?E\+?(\d{1,2})$/i;
const PREFIX_PATTERN = /^\+[1-9]\d{0,13}\*$/;
/** A shorter string of digits is more likely a national number with a typo than an international one. */
const MIN_INTERNATIONAL_DIGIT_COUNT = 11;

export type CellProblem = "missing" | "invalid" | "homeCountry" | "emergency" | "rounded";

export type ParsedCell =
  | { type: "number"; value: string; isPlusAssumed: boolean }
  | { type: "prefix"; value: string }
  | { type: "problem"; problem: CellProblem };

/** Undoes what spreadsheets do to a number: text markers, direction marks, digit grouping and zero decimals. */
export function cleanCell(cell = ""): string {
  if (PLAIN_CELL_PATTERN.test(cell)) return cell;
  return cell
    .normalize("NFKC")
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, "")
    .trim()
    .replace(/^=?["“](.*)["”]$/, "$1")
    .replace(/^(['’=]|tel:)/i, "")
    .replace(
      /^(\+?\d{1,3}(?:[,'’ ]\d{3})+|\+?\d{1,3}(?:,\d{2})+,\d{3}|\+?\d+)(?:[.,]0{1,2})?$/,
      (_, digits) => digits.replace(/[^+\d]/g, ""),
    );
}

/** True for a cleaned cell that is meant as a number, valid or not. */
export function isNumericCell(cell: string): boolean {
  if (SCIENTIFIC_PATTERN.test(cell)) return true;
  return /\d\D*\d\D*\d/.test(cell) && !/\p{L}/u.test(cell) && !DATE_PATTERN.test(cell);
}

/** The digits of a number in scientific notation, or null if the spreadsheet has rounded some away. */
function expandScientific([, firstDigit, decimals = "", exponent]: RegExpMatchArray): string | null {
  return decimals.length === Number(exponent) ? firstDigit + decimals : null;
}

/** A spreadsheet drops the plus sign of "+33199001234", and many countries write it as "00". */
function parseInternationalDigits(text: string, region: CountryCode): ParsedCell | null {
  const digits = text.replace(/\D+/g, "");
  if (digits.length < MIN_INTERNATIONAL_DIGIT_COUNT || !/^[\d\s().-]+$/.test(text)) return null;
  if (parseNumber(text, region)?.isValid()) return null;
  const phoneNumber = parseNumber(`+${digits.replace(/^00/, "")}`, region);
  if (!phoneNumber?.isValid()) return null;
  return { type: "number", value: phoneNumber.number, isPlusAssumed: !digits.startsWith("00") };
}

function parseText(text: string, region: CountryCode): ParsedCell {
  if (/[,;]/.test(text) || DATE_PATTERN.test(text)) return { type: "problem", problem: "invalid" };
  const homeNumber = matchHomeNumber(text, region);
  if (homeNumber) return { type: "number", value: homeNumber, isPlusAssumed: false };

  const internationalCell = parseInternationalDigits(text, region);
  if (internationalCell) return internationalCell;
  const phoneNumber = parseNumber(text, region);
  if (phoneNumber) return { type: "number", value: phoneNumber.number, isPlusAssumed: false };
  if (/^\d+$/.test(text) && isEmergencyNumber(text)) return { type: "problem", problem: "emergency" };
  if (SHORT_CODE_PATTERN.test(text)) return { type: "number", value: text, isPlusAssumed: false };
  return { type: "problem", problem: "invalid" };
}

function parsePrefix(prefix: string, homeRegion: CountryCode): ParsedCell {
  return coversHomeRegion(prefix, homeRegion)
    ? { type: "problem", problem: "homeCountry" }
    : { type: "prefix", value: prefix };
}

/** `country` is the row's calling code, such as "33", its region, such as "FR", or empty. Both cells are cleaned. */
export function parseNumberCell(cell: string, country: string, homeRegion: CountryCode): ParsedCell {
  if (cell === "") return { type: "problem", problem: "missing" };
  if (PREFIX_PATTERN.test(cell)) return parsePrefix(cell.slice(0, -PREFIX_WILDCARD.length), homeRegion);

  const scientificMatch = cell.match(SCIENTIFIC_PATTERN);
  const text = scientificMatch ? expandScientific(scientificMatch) : cell;
  if (text === null) return { type: "problem", problem: "rounded" };

  if (country === "") return parseText(text, homeRegion);
  const callingCode = country.match(/^\+?0*(\d{1,3})$/)?.[1];
  if (callingCode && !text.includes("+")) return parseText(`+${callingCode} ${text}`, homeRegion);
  const region = country.toUpperCase();
  return parseText(text, isSupportedCountry(region) ? region : homeRegion);
}

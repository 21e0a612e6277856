import {
  AsYouType,
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from "libphonenumber-js";
import QuickLRU from "quick-lru";

import { matchHomeNumber } from "./home-number";

/** The numbers that 3GPP TS 22.101 treats as emergency numbers on any network. */
const EMERGENCY_NUMBERS = new Set(["112", "911", "000", "08", "110", "118", "119", "999"]);

/** Invisible characters that iOS and messaging apps put around a copied number. */
const DIRECTION_MARK_PATTERN = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Removes formatting, and keeps what a phone dials: digits, `+`, `*`, `#`, pause (`,`) and wait (`;`). */
export function stripFormatting(text: string): string {
  return text.replace(/[^\d+*#,;]/g, "");
}

/** Splits at the first pause or wait. `postDial` is sent as tones once the call connects. */
export function splitDialString(dialString: string): { base: string; postDial: string } {
  const index = dialString.search(/[,;]/);
  if (index === -1) return { base: dialString, postDial: "" };
  return { base: dialString.slice(0, index), postDial: dialString.slice(index) };
}

export function isEmergencyNumber(dialString: string): boolean {
  return EMERGENCY_NUMBERS.has(splitDialString(stripFormatting(dialString)).base);
}

/** Parsing is the slowest step of drawing a call's row, and each row needs the result several times. */
const parsedNumbers = new QuickLRU<string, PhoneNumber | undefined>({ maxSize: 500 });

function parseUncachedNumber(dialString: string, homeRegion: CountryCode): PhoneNumber | undefined {
  const { base } = splitDialString(dialString.replace(DIRECTION_MARK_PATTERN, ""));
  const phoneNumber = parsePhoneNumberFromString(base, { defaultCountry: homeRegion, extract: false });
  return phoneNumber?.isPossible() ? phoneNumber : undefined;
}

/** Returns `undefined` for short codes, service codes such as `*123#`, and incomplete numbers. */
export function parseNumber(dialString: string, homeRegion: CountryCode): PhoneNumber | undefined {
  const cacheKey = `${homeRegion} ${dialString}`;
  if (!parsedNumbers.has(cacheKey)) parsedNumbers.set(cacheKey, parseUncachedNumber(dialString, homeRegion));
  return parsedNumbers.get(cacheKey);
}

export function toE164(dialString: string, homeRegion: CountryCode): string | null {
  return matchHomeNumber(dialString, homeRegion) ?? parseNumber(dialString, homeRegion)?.number ?? null;
}

/** Identifies a number in contacts and lists: its E.164 form, or the bare digits of a short code. */
export function getNumberKey(dialString: string, homeRegion: CountryCode): string {
  return toE164(dialString, homeRegion) ?? splitDialString(stripFormatting(dialString)).base;
}

/** Regions can share a calling code, as the US and Jamaica do; the code decides only when the region is unknown. */
function isForeignNumber({ country, countryCallingCode }: PhoneNumber, homeRegion: CountryCode): boolean {
  return country ? country !== homeRegion : countryCallingCode !== getCountryCallingCode(homeRegion);
}

export function isInternationalNumber(dialString: string, homeRegion: CountryCode): boolean {
  const phoneNumber = parseNumber(dialString, homeRegion);
  return phoneNumber !== undefined && isForeignNumber(phoneNumber, homeRegion);
}

/** National form at home and international form otherwise. Codes are returned unchanged. */
export function formatNumber(dialString: string, homeRegion: CountryCode): string {
  const phoneNumber = parseNumber(dialString, homeRegion);
  if (!phoneNumber) return dialString;
  const isForeign = isForeignNumber(phoneNumber, homeRegion);
  const formatted = isForeign ? phoneNumber.formatInternational() : phoneNumber.formatNational();
  return formatted + splitDialString(dialString).postDial;
}

export function formatAsYouType(dialString: string, homeRegion: CountryCode): string {
  const { base, postDial } = splitDialString(dialString);
  if (!/^\+?\d{4,}$/.test(base)) return dialString;
  return new AsYouType(homeRegion).input(base) + postDial;
}

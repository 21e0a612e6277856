import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  PhoneNumber,
  type CountryCode,
} from "libphonenumber-js/max";

import { ProblemError } from "../http/problem";
import { createTextSchema } from "../http/schemas";

const UNFORMATTED_NUMBER_PATTERN = /^\+?[1-9]\d{6,14}$/;

export const numberInputSchema = createTextSchema(40)
  .min(1)
  .describe("A phone number in national or international form");

/** Returns `undefined` unless all of `text` is a valid number. Emergency numbers and short codes are not valid. */
export function parseValidNumber(text: string, homeRegion: CountryCode): PhoneNumber | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: homeRegion, extract: false });
  return phoneNumber?.isValid() ? phoneNumber : undefined;
}

function isValidE164(text: string): boolean {
  try {
    return new PhoneNumber(text as `+${string}`).isValid();
  } catch {
    // The calling code does not exist.
    return false;
  }
}

/** Equals `parseValidNumber(…)?.number`. Unformatted digits skip the parser, which is most of the cost. */
export function normalizeNumber(text: string, homeRegion: CountryCode): string | undefined {
  if (UNFORMATTED_NUMBER_PATTERN.test(text)) {
    const number = text.startsWith("+") ? text : `+${getCountryCallingCode(homeRegion)}${text}`;
    if (isValidE164(number)) return number;
  }
  return parseValidNumber(text, homeRegion)?.number;
}

function rejectNumber(text: string): never {
  throw new ProblemError(400, "invalid_number", `number must be a full phone number, received "${text}"`);
}

/** Parses client input, or throws a 400. `.number` of the result is the E.164 form. */
export function requireValidNumber(text: string, homeRegion: CountryCode): PhoneNumber {
  return parseValidNumber(text, homeRegion) ?? rejectNumber(text);
}

/** Returns the E.164 form of client input, or throws a 400. */
export function requireNormalizedNumber(text: string, homeRegion: CountryCode): string {
  return normalizeNumber(text, homeRegion) ?? rejectNumber(text);
}

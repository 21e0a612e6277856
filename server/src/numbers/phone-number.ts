import { parsePhoneNumberFromString, type CountryCode, type PhoneNumber } from "libphonenumber-js/max";

import { ProblemError } from "../http/problem";
import { createTextSchema } from "../http/schemas";
import { matchHomeNumber } from "./home-number";

export const numberInputSchema = createTextSchema(40)
  .min(1)
  .describe("A phone number in national or international form");

/** Returns `undefined` unless all of `text` is a valid number. Emergency numbers and short codes are not valid. */
export function parseValidNumber(text: string, homeRegion: CountryCode): PhoneNumber | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: homeRegion, extract: false });
  return phoneNumber?.isValid() ? phoneNumber : undefined;
}

/** Equals `parseValidNumber(…)?.number`, and is faster for an unformatted number of `homeRegion`. */
export function normalizeNumber(text: string, homeRegion: CountryCode): string | undefined {
  return matchHomeNumber(text, homeRegion) ?? parseValidNumber(text, homeRegion)?.number;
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

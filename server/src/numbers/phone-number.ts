import { parsePhoneNumberFromString, type CountryCode, type PhoneNumber } from "libphonenumber-js/max";

import { ProblemError } from "../http/problem";
import { createTextSchema } from "../http/schemas";

export const numberInputSchema = createTextSchema(40)
  .min(1)
  .describe("A phone number in national or international form");

/** Returns `undefined` unless all of `text` is a valid number. Emergency numbers and short codes are not valid. */
export function parseValidNumber(text: string, homeRegion: CountryCode): PhoneNumber | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: homeRegion, extract: false });
  return phoneNumber?.isValid() ? phoneNumber : undefined;
}

/** Parses client input, or throws a 400. `.number` of the result is the E.164 form. */
export function requireValidNumber(text: string, homeRegion: CountryCode): PhoneNumber {
  const phoneNumber = parseValidNumber(text, homeRegion);
  if (phoneNumber) return phoneNumber;
  throw new ProblemError(400, "invalid_number", `number must be a full phone number, received "${text}"`);
}

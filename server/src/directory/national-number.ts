import { getCountryCallingCode, type CountryCode } from "libphonenumber-js/max";

import { normalizeNumber } from "../numbers/phone-number";

/** The calling code of the E.164 `number` decides, because regions that share one also share toll-free numbers. */
export function isNationalNumber(number: string, homeRegion: CountryCode): boolean {
  return number.startsWith(`+${getCountryCallingCode(homeRegion)}`);
}

/** Returns the E.164 form of `text` if it is a valid national number. */
export function parseNationalNumber(text: string, homeRegion: CountryCode): string | undefined {
  const number = normalizeNumber(text, homeRegion);
  return number && isNationalNumber(number, homeRegion) ? number : undefined;
}

import { getCountryCallingCode, type CountryCode } from "libphonenumber-js/max";

import { parseValidNumber } from "../numbers/phone-number";

/**
 * Returns the E.164 form of `text` if it is a valid number with the calling code of `homeRegion`. The calling
 * code decides, because regions that share one also share toll-free numbers.
 */
export function parseNationalNumber(text: string, homeRegion: CountryCode): string | undefined {
  const phoneNumber = parseValidNumber(text, homeRegion);
  return phoneNumber?.countryCallingCode === getCountryCallingCode(homeRegion)
    ? phoneNumber.number
    : undefined;
}

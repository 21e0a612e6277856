import { AsYouType, type CountryCode } from "libphonenumber-js";

export interface KeypadQuery {
  digits: string;
  /** `digits` without a country or trunk prefix. */
  nationalDigits: string;
}

/** The digits to search for, or null if `input` is empty or a code. */
export function parseKeypadQuery(input: string, homeRegion: CountryCode): KeypadQuery | null {
  if (!/^\+?\d+$/.test(input)) return null;
  const formatter = new AsYouType(homeRegion);
  formatter.input(input);
  const digits = input.replace("+", "");
  return { digits, nationalDigits: formatter.getNumber()?.nationalNumber ?? digits };
}

import { AsYouType, type CountryCode } from "libphonenumber-js";

/** The digits to search for, or null if `input` is empty or a code. `nationalDigits` has no country or trunk prefix. */
export function parseKeypadQuery(input: string, homeRegion: CountryCode) {
  if (!/^\+?\d+$/.test(input)) return null;
  const formatter = new AsYouType(homeRegion);
  formatter.input(input);
  const digits = input.replace("+", "");
  return { digits, nationalDigits: formatter.getNumber()?.nationalNumber ?? digits };
}

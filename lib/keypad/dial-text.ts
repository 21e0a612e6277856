import { parseDigits } from "libphonenumber-js";

import { stripFormatting } from "@/lib/numbers/phone-number";

import { convertToT9 } from "./t9";

const EXTENSION_PATTERN = /\s*(?:;ext=|extension|ext\.?|x)\s*(?=\d+\s*$)/i;
const VANITY_PATTERN = /^\+?\d[\d\s().-]*\d[\s).-]*[A-Z][A-Z\d-]*$/;

/** Converts pasted text or a contact's number to a dial string: "(415) 555-0142 ext. 7" gives "4155550142,7". */
export function convertToDialString(text: string): string {
  const westernText = text.trim().replace(/\p{Nd}/gu, (digit) => parseDigits(digit));
  const withPause = westernText.replace(EXTENSION_PATTERN, ",");
  const withoutLetters = VANITY_PATTERN.test(withPause)
    ? withPause.replace(/[A-Z]+/g, convertToT9)
    : withPause;
  return stripFormatting(withoutLetters).replace(/^[,;]+|[,;]+$/g, "");
}

/** The dial string of a `tel:` link, or null for any other link. */
export function parseTelLink(url: string): string | null {
  const encodedNumber = url.match(/^tel:(?:\/\/)?(.*)$/i)?.[1];
  if (encodedNumber === undefined) return null;
  const withoutParameters = encodedNumber.replace(/;(?!ext=)[a-z-]+=[^;]*/gi, "");
  return convertToDialString(withoutParameters.replace(/%[0-7][\da-f]/gi, decodeURIComponent));
}

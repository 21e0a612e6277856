import { findPhoneNumbersInText, parseDigits, type CountryCode } from "libphonenumber-js";

import { stripFormatting } from "@/lib/numbers/phone-number";

import { convertToT9 } from "./t9";

const EXTENSION_PATTERN = /\s*(?:;ext=|extension|ext\.?|x)\s*(?=\d+\s*$)/i;
const VANITY_PATTERN = /^\+?\d[\d\s().-]*\d[\s).-]*[A-Z][A-Z\d-]*$/;
const WORD_PATTERN = /\p{Ll}{2}/u;

/** Converts a number as people write it to a dial string: "(415) 555-0142 ext. 7" gives "4155550142,7". */
export function convertToDialString(text: string): string {
  const westernText = text.trim().replace(/\p{Nd}/gu, (digit) => parseDigits(digit));
  const withPause = westernText.replace(EXTENSION_PATTERN, ",");
  const withoutLetters = VANITY_PATTERN.test(withPause)
    ? withPause.replace(/[A-Z]+/g, convertToT9)
    : withPause;
  return stripFormatting(withoutLetters).replace(/^[,;]+|[,;]+$/g, "");
}

/** The dial string of the first number in a sentence, or else of all of `text`. */
export function extractDialString(text: string, homeRegion: CountryCode): string {
  const [match] = WORD_PATTERN.test(text) ? findPhoneNumbersInText(text, homeRegion) : [];
  return convertToDialString(match ? text.slice(match.startsAt, match.endsAt) : text);
}

/** Decodes ASCII escapes and drops the others, which are formatting such as a no-break space (`%C2%A0`). */
function decodeEscapes(encodedText: string): string {
  return encodedText.replace(/%[89a-f][\da-f]/gi, "").replace(/%[0-7][\da-f]/gi, decodeURIComponent);
}

/** The dial string of a `tel:` link, or null for any other link. */
export function parseTelLink(url: string): string | null {
  const encodedNumber = url.match(/^tel:(?:\/\/)?(.*)$/i)?.[1];
  if (encodedNumber === undefined) return null;
  const withoutParameters = encodedNumber.replace(/;(?!ext=)[a-z-]+=[^;]*/gi, "");
  return convertToDialString(decodeEscapes(withoutParameters));
}

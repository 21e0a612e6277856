import { isSearchableDialString } from "@/lib/directory/businesses";

import type { KeypadQuery } from "./query";
import type { T9Match } from "./t9";

/** From this many digits on, a part of a contact's number comes close to identifying it. */
const MIN_IDENTIFYING_DIGIT_COUNT = 7;

/** Whether `input` may be sent to the server. A code or most of a contact's number may not. */
export function canSearchDirectory(input: string, query: KeypadQuery, contactMatches: T9Match[]): boolean {
  const identifiesContact =
    query.nationalDigits.length >= MIN_IDENTIFYING_DIGIT_COUNT &&
    contactMatches.some(({ matchedField }) => matchedField === "number");
  return isSearchableDialString(input) && !identifiesContact;
}

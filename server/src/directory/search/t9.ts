import { splitWords } from "./words";

/** The keypad digit of each letter from a to z. */
const LETTER_DIGITS = "22233344455566677778889999";
/** These two bounds keep an index entry small, whatever the name. */
const MAX_WORD_COUNT = 8;
export const MAX_T9_LENGTH = 16;

function convertToT9(word: string): string {
  return word
    .replace(/[^a-z\d]/g, "")
    .replace(/[a-z]/g, (letter) => LETTER_DIGITS.charAt(letter.charCodeAt(0) - "a".charCodeAt(0)));
}

/** Returns the digits that spell `name` from each word on, each run after a space: `Al's Bar` gives ` 257227 227`. */
export function buildT9Name(name: string): string {
  const words = splitWords(name).map(convertToT9).filter(Boolean).slice(0, MAX_WORD_COUNT);
  return words.map((_, index) => ` ${words.slice(index).join("").slice(0, MAX_T9_LENGTH)}`).join("");
}

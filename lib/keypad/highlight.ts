import { convertToT9, splitWords } from "./t9";

export interface MatchRange {
  start: number;
  end: number;
}

/** The end offset of the text from `start` that takes `keyCount` key presses. */
function findRangeEnd(text: string, start: number, keyCount: number): number {
  let end = start;
  for (let pressCount = 0; pressCount < keyCount && end < text.length; end += 1) {
    pressCount += convertToT9(text.charAt(end)).length;
  }
  return end;
}

/** The part of `name` that `digits` spell from the start of a word. */
export function findNameRange(name: string, digits: string): MatchRange | null {
  let start = 0;
  for (const word of splitWords(name)) {
    if (convertToT9(word) && convertToT9(name.slice(start)).startsWith(digits)) {
      return { start, end: findRangeEnd(name, start, digits.length) };
    }
    start += word.length + 1;
  }
  return null;
}

/** The part of `formattedNumber` that holds `digits`, with any formatting between them. */
export function findNumberRange(formattedNumber: string, digits: string): MatchRange | null {
  const match = new RegExp([...digits].join("\\D*")).exec(formattedNumber);
  return match && { start: match.index, end: match.index + match[0].length };
}

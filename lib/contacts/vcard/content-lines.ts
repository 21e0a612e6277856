import { decode as decodeQuotedPrintable } from "quoted-printable";

import { decodeText } from "@/lib/text/decode";

const QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;
const BASE64_PATTERN = /^[^:]*(BASE64|ENCODING=b)/i;
const STRUCTURED_PATTERN = /^([^.;:]+\.)?(N|ADR|ORG)[;:]/i;

/** The part of `line` that continues `previous`, or null if `line` starts a property. */
function getContinuation(previous: string, line: string): string | null {
  if (/^[ \t]/.test(line)) return line.slice(1);
  return !line.includes(":") && BASE64_PATTERN.test(previous) ? line : null;
}

/** Joins folded lines, quoted-printable soft line breaks and the unindented base64 lines of vCard 2.1. */
function unfoldLines(text: string): string[] {
  const properties: string[][] = [];
  for (const line of text.split(/\r*\n|\r/)) {
    const parts = properties.at(-1) ?? [];
    const firstPart = parts[0] ?? "";
    const lastPart = parts.at(-1)?.trimEnd() ?? "";
    if (lastPart.endsWith("=") && QUOTED_PRINTABLE_PATTERN.test(firstPart) && !/^END:/i.test(line)) {
      parts.splice(-1, 1, lastPart.slice(0, -1), line);
      continue;
    }
    const continuation = /^\s*(BEGIN|END):VCARD\s*$/i.test(line) ? null : getContinuation(firstPart, line);
    if (continuation !== null) parts.push(continuation);
    else if (line.trim() !== "") properties.push([line.trimStart()]);
  }
  return properties.map((parts) => parts.join(""));
}

function decodeValue(header: string, value: string): string {
  if (!QUOTED_PRINTABLE_PATTERN.test(header)) return value;
  const bytes = Uint8Array.from(decodeQuotedPrintable(value), (character) => character.charCodeAt(0));
  return decodeText(bytes, header.match(/CHARSET=([^;]+)/i)?.[1]);
}

/** vCard 2.1 has parameters without a name, quoted-printable values, and no escape sequence but `\;`. */
function convertFromVersion2(line: string): string {
  const colonIndex = line.indexOf(":");
  if (colonIndex === -1) return line;
  const header = line.slice(0, colonIndex);
  const value = decodeValue(header, line.slice(colonIndex + 1))
    .replace(/\\(?!;)|,/g, "\\$&")
    .replace(/\r\n?|\n/g, "\\n");
  return `${header.replace(/;([^;=]+)(?=;|$)/g, ";TYPE=$1")}:${value}`;
}

/** Google and Apple also escape `:`, `"` and, outside structured values, `;`. ical.js would keep those backslashes. */
function removeExtraEscapes(line: string): string {
  const extraCharacters = STRUCTURED_PATTERN.test(line) ? ':"' : ':";';
  return line.replace(/\\(.)/g, (sequence, character) =>
    extraCharacters.includes(character) ? character : sequence,
  );
}

export interface CardLines {
  lines: string[];
  /** False if the file ends, or the next card begins, before `END:VCARD`. */
  isComplete: boolean;
}

export function splitCards(text: string): CardLines[] {
  const cards: CardLines[] = [];
  for (const line of unfoldLines(text)) {
    const card = cards.at(-1);
    if (/^BEGIN:VCARD\s*$/i.test(line)) cards.push({ lines: [], isComplete: false });
    else if (card && /^END:VCARD\s*$/i.test(line)) card.isComplete = true;
    else if (card && !card.isComplete) card.lines.push(line);
  }
  return cards;
}

/** Rewrites the lines of a vCard 2.1, 3.0 or 4.0 as a vCard 3.0, since ical.js does not read 2.1. */
export function convertToVersion3(lines: string[]): string {
  const isVersion2 = lines.some((line) => /^VERSION:\s*2/i.test(line));
  const convertedLines = lines.map((line) =>
    removeExtraEscapes(isVersion2 || QUOTED_PRINTABLE_PATTERN.test(line) ? convertFromVersion2(line) : line),
  );
  return ["BEGIN:VCARD", "VERSION:3.0", ...convertedLines, "END:VCARD"].join("\r\n");
}

import { decode as decodeQuotedPrintable } from "quoted-printable";

import { decodeText } from "@/lib/text/decode";

const QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;
const BASE64_PATTERN = /^[^:]*(BASE64|ENCODING=b)/i;
const STRUCTURED_PATTERN = /^([^.;:]+\.)?(N|ADR|ORG)[;:]/i;
const BEGIN_PATTERN = /^[^\S\r\n]*BEGIN:VCARD[^\S\r\n]*$/im;
const END_PATTERN = /^\s*END:VCARD\s*$/i;

/** The text after each `BEGIN:VCARD` line, up to the next one. */
export function splitCards(fileText: string): string[] {
  return fileText.split(BEGIN_PATTERN).slice(1);
}

/**
 * Joins folded lines, quoted-printable soft line breaks and the unindented base64 lines of vCard 2.1.
 * Returns null if `cardText` has no `END:VCARD` line.
 */
export function unfoldLines(cardText: string): string[] | null {
  const properties: string[][] = [];
  let isQuotedPrintable = false;
  let isBase64 = false;
  for (const line of cardText.split(/\r*\n|\r/)) {
    if (END_PATTERN.test(line)) return properties.map((parts) => parts.join(""));
    const parts = properties.at(-1) ?? [];
    if (isQuotedPrintable && parts.at(-1)?.trimEnd().endsWith("=")) {
      parts.push(parts.pop()?.trimEnd().slice(0, -1) ?? "", line);
    } else if (parts.length > 0 && (line.startsWith(" ") || line.startsWith("\t"))) {
      parts.push(line.slice(1));
    } else if (isBase64 && !line.includes(":")) {
      parts.push(line);
    } else if (line.trim() !== "") {
      properties.push([line.trimStart()]);
      isQuotedPrintable = QUOTED_PRINTABLE_PATTERN.test(line);
      isBase64 = BASE64_PATTERN.test(line);
    }
  }
  return null;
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
  if (!line.includes("\\")) return line;
  const extraCharacters = STRUCTURED_PATTERN.test(line) ? ':"' : ':";';
  return line.replace(/\\(.)/g, (sequence, character) =>
    extraCharacters.includes(character) ? character : sequence,
  );
}

/** Rewrites the lines of a vCard 2.1, 3.0 or 4.0 as a vCard 3.0, since ical.js does not read 2.1. */
export function convertToVersion3(lines: string[]): string {
  const isVersion2 = lines.some((line) => /^VERSION:\s*2/i.test(line));
  const convertedLines = lines.map((line) =>
    removeExtraEscapes(isVersion2 || QUOTED_PRINTABLE_PATTERN.test(line) ? convertFromVersion2(line) : line),
  );
  return ["BEGIN:VCARD", "VERSION:3.0", ...convertedLines, "END:VCARD"].join("\r\n");
}

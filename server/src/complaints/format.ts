import type { CountryCode } from "libphonenumber-js/max";

import type { ColumnIndexes, CsvFormat } from "../imports/csv-layout";
import { parseNumberCell } from "../imports/number-cell";
import type { SpamCategory } from "../reputation/score";
import { createDayParser, findDateOrder } from "./dates";

const HEADER_NAMES = {
  number: [
    "company_phone_number",
    "caller_id_number",
    "phone_number",
    "telephone_number",
    "number",
    "phone",
    "telephone",
    "caller_id",
    "caller",
    "msisdn",
    "e164",
    "pattern",
  ],
  category: ["category", "subject", "issue", "type", "label", "reason"],
  count: ["count", "complaint_count", "report_count", "complaints", "reports"],
  date: [
    "date",
    "violation_date",
    "date_of_issue",
    "complaint_date",
    "last_complaint",
    "last_seen",
    "last_reported",
  ],
  /** Used when `date` is empty. */
  filingDate: ["created_date", "ticket_created", "date_created", "created_at", "reported_at", "timestamp"],
};

export type ComplaintField = keyof typeof HEADER_NAMES;

/** The first match wins. The phrases are from the subjects of the FTC's and the FCC's exports. */
const CATEGORY_PATTERNS: [SpamCategory, RegExp][] = [
  ["scam", /\b(scam|fraud|imperson|impost[eo]r|pretending)/i],
  ["loan", /\b(debt|loan)/i],
  ["ads", /\b(ads?\b|advertis|telemarket)/i],
  ["survey", /\bsurvey/i],
];

const MAX_HEADERLESS_COLUMN_COUNT = 4;
const COUNT_PATTERN = /^(\d+|\d{1,3}(?:[\s,.'’]\d{3})+)(?:[.,]0{1,2})?$/;

export function mapCategory(text: string): SpamCategory {
  const normalizedText = text.normalize("NFKC");
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0] ?? "other";
}

/** Parses a whole number, with any thousands separators and a zero fraction. */
export function parseCount(text: string): number | undefined {
  const integerPart = COUNT_PATTERN.exec(text.normalize("NFKC"))?.[1];
  return integerPart === undefined ? undefined : Number(integerPart.replaceAll(/\D/g, ""));
}

function classifyCell(text: string): ComplaintField {
  if (findDateOrder(text) || createDayParser(undefined)(text)) return "date";
  return parseCount(text) === undefined ? "category" : "count";
}

/** Without a header, the number comes first, and at most one category, count and date follow in any order. */
function inferColumns(
  sampleRows: string[][],
  homeRegion: CountryCode,
): ColumnIndexes<ComplaintField> | undefined {
  const dataRows = sampleRows.filter(([firstCell = ""]) => parseNumberCell(firstCell.trim(), homeRegion));
  if (dataRows.length === 0) return undefined;

  const columnIndexes: ColumnIndexes<ComplaintField> = { number: 0 };
  for (const [index, cell] of dataRows.flatMap((cells) => [...cells.entries()])) {
    if (index === 0 || cell.trim() === "" || Object.values(columnIndexes).includes(index)) continue;
    const field = classifyCell(cell.trim());
    if (field in columnIndexes || index >= MAX_HEADERLESS_COLUMN_COUNT) return undefined;
    columnIndexes[field] = index;
  }
  return columnIndexes;
}

export function createComplaintFormat(homeRegion: CountryCode): CsvFormat<ComplaintField> {
  return {
    headerNames: HEADER_NAMES,
    requiredFields: ["number"],
    inferColumns: (sampleRows) => inferColumns(sampleRows, homeRegion),
  };
}

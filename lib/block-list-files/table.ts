import Papa from "papaparse";

import { SHORT_CODE_PATTERN } from "@/lib/screening/block-entry";
import { formatCount } from "@/lib/text/format";
import { ImportFileError } from "@/lib/text/import-file";

import { cleanCell, isNumericCell } from "./number-cell";

export const MAX_ROW_COUNT = 100_000;

const DELIMITERS = [",", ";", "\t", "|"];
/** The rows that decide the delimiter, the header and the number columns. */
const SAMPLE_ROW_COUNT = 200;
const SAMPLE_CHARACTER_COUNT = 100_000;
const MIN_NUMBER_DIGIT_COUNT = 7;
const NUMBER_HEADER_PATTERN = /phone|number|num[eé]ro|nummer|pattern|caller|mobile|^tel/i;
/** In order of preference. */
const COUNTRY_HEADER_PATTERNS = [/^(country|calling|dial(l?ing)?)[ _-]?code$/i, /^(country|region)$/i];

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface NumberColumn {
  index: number;
  name: string;
}

export interface NumberTable {
  rows: TableRow[];
  /** The columns that hold phone numbers, the likeliest first. */
  numberColumns: [NumberColumn, ...NumberColumn[]];
  countryColumnIndex: number | undefined;
}

/** True for a cell with the shape of a full number or a prefix, unlike a count, a time or several joined cells. */
function isNumberCell(cell: string | undefined): boolean {
  const text = cleanCell(cell);
  if (/^\+\d+\*$|^\d[.,]?\d*E\+\d+$/i.test(text)) return true;
  const digitCount = text.replace(/\D/g, "").length;
  return isNumericCell(text) && !/[:;,|\t]/.test(text) && digitCount >= MIN_NUMBER_DIGIT_COUNT;
}

/** Papa Parse guesses from the column count, which a title row or a single column defeats. */
function findDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARACTER_COUNT);
  const counts = DELIMITERS.map(
    (delimiter) =>
      Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT }).data.flat().filter(isNumberCell)
        .length,
  );
  return DELIMITERS[counts.indexOf(Math.max(...counts))] ?? ",";
}

function parseRows(fileText: string): TableRow[] {
  if (fileText.includes("\0")) {
    throw new ImportFileError("This isn’t a text file. In your spreadsheet, save the list as CSV (UTF-8).");
  }
  const text = fileText.replace(/\r\n?/g, "\n");
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: findDelimiter(text), newline: "\n" });
  const [error] = errors;
  if (error) {
    throw new ImportFileError(`Row ${(error.row ?? 0) + 1} has a quotation mark that isn’t closed properly.`);
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== "") && !/^\s*#\s/.test(cells[0] ?? ""));
}

function findColumns(
  rows: TableRow[],
  header: string[],
  isMatch: (cell?: string) => boolean,
): NumberColumn[] {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(0, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    name: header[index] || `Column ${index + 1}`,
    isNamed: NUMBER_HEADER_PATTERN.test(header[index] ?? ""),
    numberCount: sample.filter(({ cells }) => isMatch(cells[index])).length,
  }))
    .filter(({ numberCount }) => numberCount > 0)
    .sort(
      (left, right) => Number(right.isNamed) - Number(left.isNamed) || right.numberCount - left.numberCount,
    )
    .map(({ index, name }) => ({ index, name }));
}

/** A short code looks like any count or ID, so it identifies only a column whose header names numbers. */
function findNumberColumns(rows: TableRow[], header: string[]): NumberColumn[] {
  const columns = findColumns(rows, header, isNumberCell);
  if (columns.length > 0) return columns;
  return findColumns(rows, header, (cell) => SHORT_CODE_PATTERN.test(cleanCell(cell))).filter(({ name }) =>
    NUMBER_HEADER_PATTERN.test(name),
  );
}

/** The header is the last row without a numeric cell before the first phone number. Rows above it are titles. */
function splitHeader(rows: TableRow[]): { header: string[]; dataRows: TableRow[] } {
  const firstNumberIndex = rows.findIndex(({ cells }) => cells.some(isNumberCell));
  const textRows = rows
    .slice(0, firstNumberIndex === -1 ? SAMPLE_ROW_COUNT : firstNumberIndex)
    .filter(({ cells }) => !cells.map(cleanCell).some(isNumericCell));
  const namedRows = textRows.filter(({ cells }) =>
    cells.some((cell) => NUMBER_HEADER_PATTERN.test(cell.trim())),
  );
  const headerRow = namedRows.at(-1) ?? textRows.at(-1);
  if (!headerRow) return { header: [], dataRows: rows };
  return { header: headerRow.cells.map(cleanCell), dataRows: rows.slice(rows.indexOf(headerRow) + 1) };
}

/** Reads a delimited text file, with or without a header, or a single line of numbers. */
export function readNumberTable(text: string): NumberTable {
  const { header, dataRows } = splitHeader(parseRows(text));
  const isSingleLine = header.length === 0 && dataRows.length === 1;
  const rows = isSingleLine
    ? dataRows.flatMap(({ rowNumber, cells }) =>
        cells.filter((cell) => isNumericCell(cleanCell(cell))).map((cell) => ({ rowNumber, cells: [cell] })),
      )
    : dataRows;
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportFileError(
      `This file has more than ${formatCount(MAX_ROW_COUNT, "row")}. Split it and import each part.`,
    );
  }

  const [firstColumn, ...otherColumns] = findNumberColumns(rows, header);
  if (!firstColumn) {
    throw new ImportFileError(
      "No phone numbers were found. Use a CSV or text file with one number in each row.",
    );
  }
  const countryColumnIndex = COUNTRY_HEADER_PATTERNS.map((pattern) =>
    header.findIndex((name) => pattern.test(name)),
  ).find((index) => index !== -1);
  return { rows, numberColumns: [firstColumn, ...otherColumns], countryColumnIndex };
}

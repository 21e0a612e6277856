import type { CountryCode } from "libphonenumber-js";

import { mapInChunks } from "@/lib/runtime/chunks";

import { cleanCell, parseNumberCell, type CellProblem, type ParsedCell } from "./number-cell";
import type { NumberTable } from "./table";

export const MAX_FILE_SIZE_MB = 10;

export type SkipReason = CellProblem | "unsupported" | "duplicate" | "alreadyBlocked" | "allowed" | "contact";

export interface SkippedRow {
  rowNumber: number;
  text: string;
  reason: SkipReason;
}

export interface ImportPreview {
  numbers: string[];
  prefixes: string[];
  /** The rows that are valid only as international numbers that lost their plus sign. The user decides. */
  numbersWithoutPlus: string[];
  skippedRows: SkippedRow[];
}

export interface ImportContext {
  homeRegion: CountryCode;
  blockedNumbers: ReadonlySet<string>;
  blockedPrefixes: ReadonlySet<string>;
  allowedNumbers: ReadonlySet<string>;
  /** True on iOS, which blocks neither prefixes nor short codes. */
  blocksFullNumbersOnly: boolean;
  isContact(number: string): boolean;
}

/** A block outranks contacts and the allow list, so somebody else's list must not add those numbers. */
function findConflict(
  entry: Exclude<ParsedCell, { type: "problem" }>,
  context: ImportContext,
): SkipReason | null {
  if (entry.type === "prefix") return context.blockedPrefixes.has(entry.value) ? "alreadyBlocked" : null;
  if (context.blockedNumbers.has(entry.value)) return "alreadyBlocked";
  if (context.allowedNumbers.has(entry.value)) return "allowed";
  return context.isContact(entry.value) ? "contact" : null;
}

/** Sorts the rows into what an import of the column at `columnIndex` would add and what it would skip. */
export async function createImportPreview(
  { rows, countryColumnIndex = -1 }: NumberTable,
  columnIndex: number,
  context: ImportContext,
  onProgress?: (fraction: number) => void,
): Promise<ImportPreview> {
  const values = { number: new Set<string>(), prefix: new Set<string>() };
  const numbersWithoutPlus = new Set<string>();

  function addCell(cell: ParsedCell): SkipReason | null {
    if (cell.type === "problem") return cell.problem;
    const isFullNumber = cell.type === "number" && cell.value.startsWith("+");
    if (context.blocksFullNumbersOnly && !isFullNumber) return "unsupported";
    const reason = values[cell.type].has(cell.value) ? "duplicate" : findConflict(cell, context);
    if (reason) return reason;
    values[cell.type].add(cell.value);
    if (cell.type === "number" && cell.isPlusAssumed) numbersWithoutPlus.add(cell.value);
    return null;
  }

  const skippedRows = await mapInChunks(
    rows,
    ({ rowNumber, cells }) => {
      const text = cleanCell(cells[columnIndex]);
      const reason = addCell(parseNumberCell(text, cleanCell(cells[countryColumnIndex]), context.homeRegion));
      return reason ? [{ rowNumber, text, reason }] : [];
    },
    onProgress,
  );
  return {
    numbers: [...values.number].filter((number) => !numbersWithoutPlus.has(number)),
    prefixes: [...values.prefix],
    numbersWithoutPlus: [...numbersWithoutPlus],
    skippedRows: skippedRows.flat(),
  };
}

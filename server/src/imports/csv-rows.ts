import type { CsvLayout } from "./csv-layout";
import { readCsvRecords } from "./csv-records";
import type { ImportReporter } from "./reporter";

const MIN_BATCH_SIZE = 2_000;
const UNDECODABLE_PATTERN = /[\uFFFD\0]/;

/** A row's trimmed cells by field. A missing column or cell is an empty string. */
export type CsvValues<Field extends string> = Record<Field, string>;

/** Thrown by a row parser to skip the row. The message is the reason that the operator sees. */
export class InvalidRowError extends Error {}

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === "");
}

function selectValues<Field extends string>(cells: string[], layout: CsvLayout<Field>): CsvValues<Field> {
  const columnCount = layout.header.length;
  if (columnCount > 0 && cells.length > columnCount && !isBlank(cells.slice(columnCount))) {
    throw new InvalidRowError(
      `the row has ${cells.length} cells and the header ${columnCount}; check its quotes`,
    );
  }
  const values = {} as CsvValues<Field>;
  for (const field of layout.fields) {
    const index = layout.columnIndexes[field];
    const value = index === undefined ? "" : (cells[index]?.trim() ?? "");
    if (UNDECODABLE_PATTERN.test(value))
      throw new InvalidRowError(`${field} is not UTF-8; save the file as "CSV UTF-8"`);
    values[field] = value;
  }
  return values;
}

/**
 * Streams the results of `parseRow` in batches. Blank rows are ignored. A row for which `parseRow` throws
 * InvalidRowError goes to `reporter`, under the row number that a spreadsheet shows.
 */
export async function* readCsvBatches<Field extends string, Item>(
  layout: CsvLayout<Field>,
  parseRow: (values: CsvValues<Field>) => Item,
  reporter?: ImportReporter,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  let rowNumber = 0;
  for await (const records of readCsvRecords(layout.path, layout.delimiter)) {
    for (const cells of records) {
      rowNumber += 1;
      if (rowNumber <= layout.headerRowNumber || isBlank(cells)) continue;
      try {
        batch.push(parseRow(selectValues(cells, layout)));
      } catch (error) {
        if (!(error instanceof InvalidRowError)) throw error;
        reporter?.reportSkippedRow(rowNumber, error.message);
      }
    }
    if (batch.length < MIN_BATCH_SIZE) continue;
    reporter?.reportProgress("Rows read", rowNumber);
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

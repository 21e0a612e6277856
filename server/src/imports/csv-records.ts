import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";

import { CsvError, parse } from "csv-parse";

import { OperatorError } from "../config/operator-error";

const MAX_RECORD_BYTES = 128 * 1024;

/**
 * Streams the records of a UTF-8 or UTF-16 CSV file, blank ones included. `maxCount` ends the stream early.
 * Each item is all the records that are parsed so far, because a promise per record would double the time.
 */
export async function* readCsvRecords(
  path: string,
  delimiter: string,
  maxCount?: number,
): AsyncGenerator<string[][]> {
  const parser = parse({
    delimiter,
    to: maxCount,
    bom: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_RECORD_BYTES,
  });
  try {
    // A read error destroys the parser, so the iteration throws it.
    for await (const firstRecord of pipeline(createReadStream(path), parser, () => {})) {
      const records: string[][] = [firstRecord];
      while (parser.readableLength > 0) records.push(parser.read());
      yield records;
    }
  } catch (error) {
    const problem = error instanceof CsvError ? "is not valid CSV" : "cannot be read";
    throw new OperatorError(`${path} ${problem}: ${(error as Error).message}`, { cause: error });
  }
}

import { OperatorError } from "../config/operator-error";
import { readCsvRecords } from "./csv-records";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_ROW_COUNT = 50;

export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

export interface CsvFormat<Field extends string> {
  /** The header names of each field, most preferred first. Case, spaces and punctuation are ignored. */
  headerNames: Record<Field, string[]>;
  requiredFields: NoInfer<Field>[];
  /** Locates the fields of a file that has no header, from its first rows. */
  inferColumns?(sampleRows: string[][]): ColumnIndexes<Field> | undefined;
}

export interface CsvLayout<Field extends string> {
  path: string;
  delimiter: string;
  fields: Field[];
  columnIndexes: ColumnIndexes<Field>;
  /** Empty, at row 0, if the file has no header. */
  header: string[];
  headerRowNumber: number;
}

function normalizeHeaderName(name: string): string {
  return name.toLowerCase().replaceAll(/[^\p{L}\p{N}]/gu, "");
}

function matchHeader<Field extends string>(cells: string[], { headerNames }: CsvFormat<Field>) {
  const cellNames = cells.map(normalizeHeaderName);
  const columnIndexes: ColumnIndexes<Field> = {};
  for (const field of Object.keys(headerNames) as Field[]) {
    const name = headerNames[field]
      .map(normalizeHeaderName)
      .find((candidate) => cellNames.includes(candidate));
    if (name) columnIndexes[field] = cellNames.indexOf(name);
  }
  return columnIndexes;
}

async function readSample(path: string, delimiter: string) {
  const rows: string[][] = [];
  for await (const records of readCsvRecords(path, delimiter, SAMPLE_ROW_COUNT)) rows.push(...records);
  return { delimiter, rows };
}

/** Finds the delimiter and the header row, which may follow title rows, that locate the most fields. */
export async function detectCsvLayout<Field extends string>(
  path: string,
  format: CsvFormat<Field>,
): Promise<CsvLayout<Field>> {
  // Valid CSV can be malformed under a wrong delimiter, so a failure matters only if no delimiter fits.
  const results = await Promise.allSettled(DELIMITERS.map((delimiter) => readSample(path, delimiter)));
  const samples = results.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []));
  const headerCandidates = samples.flatMap(({ delimiter, rows }) =>
    rows.map((header, index) => ({
      delimiter,
      header,
      headerRowNumber: index + 1,
      columnIndexes: matchHeader(header, format),
    })),
  );
  const inferredCandidates = samples.map(({ delimiter, rows }) => ({
    delimiter,
    header: [],
    headerRowNumber: 0,
    columnIndexes: format.inferColumns?.(rows) ?? ({} as ColumnIndexes<Field>),
  }));

  const [layout] = [headerCandidates, inferredCandidates].flatMap((candidates) =>
    candidates
      .filter(({ columnIndexes }) => format.requiredFields.every((field) => field in columnIndexes))
      .sort(
        (first, second) => Object.keys(second.columnIndexes).length - Object.keys(first.columnIndexes).length,
      ),
  );
  if (layout) return { path, fields: Object.keys(format.headerNames) as Field[], ...layout };

  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
  const columns = format.requiredFields.map((field) => `${field} (${format.headerNames[field].join(", ")})`);
  throw new OperatorError(
    `${path} has no header in its first ${SAMPLE_ROW_COUNT} rows. Save it as CSV with a header that names: ${columns.join("; ")}.`,
  );
}

/** Tells the operator which column each field is read from, so that an unrecognized header is noticed. */
export function describeCsvLayout<Field extends string>({
  fields,
  columnIndexes,
  header,
}: CsvLayout<Field>): string {
  const descriptions = fields.flatMap((field) => {
    const index = columnIndexes[field];
    return index === undefined ? [] : [`${field} from column ${index + 1}`];
  });
  const usedIndexes = Object.values(columnIndexes);
  const ignoredNames = header.filter((name, index) => name.trim() && !usedIndexes.includes(index));
  const ignoredText = ignoredNames.length > 0 ? ` Ignoring ${JSON.stringify(ignoredNames)}.` : "";
  return `Reading ${descriptions.join(", ")}.${ignoredText}`;
}

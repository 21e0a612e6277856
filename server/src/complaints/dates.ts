import { addDays, format, isValid, parse } from "date-fns";

export const DATE_ORDERS = ["month-first", "day-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const NUMERIC_DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-](?:\d{2}|\d{4})(?!\d)/;
const ZONED_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;
const TIME_PATTERN = /(?:T|,?\s+)\d{1,2}:\d\d.*$/;
const SERIAL_DATE_PATTERN = /^[3-7]\d{4}(?=$|[.,]\d+$)/;
const SERIAL_DATE_ORIGIN = new Date(1899, 11, 30);
const MONTHS_IN_YEAR = 12;

// Separators are replaced by spaces before parsing. A two-digit year must be tried before `yyyy` accepts it.
const UNAMBIGUOUS_FORMATS = ["yyyyMMdd", "d MMMM yy", "d MMMM yyyy", "MMMM d yy", "MMMM d yyyy"];
const YEAR_FIRST_FORMATS = ["yyyy M d"];
const ORDERED_FORMATS = { "month-first": ["M d yy", "M d yyyy"], "day-first": ["d M yy", "d M yyyy"] };

/** Returns the order that a date such as 1/13/2027 implies, "ambiguous" for 1/2/2027, and `undefined` for other forms. */
export function findDateOrder(text: string): DateOrder | "ambiguous" | undefined {
  const match = NUMERIC_DATE_PATTERN.exec(text);
  if (!match) return undefined;
  if (Number(match[1]) > MONTHS_IN_YEAR) return "day-first";
  return Number(match[2]) > MONTHS_IN_YEAR ? "month-first" : "ambiguous";
}

function parseLocalDate(text: string, order: DateOrder | undefined): Date | undefined {
  const serial = SERIAL_DATE_PATTERN.exec(text);
  if (serial) return addDays(SERIAL_DATE_ORIGIN, Number(serial[0]));

  const formats = NUMERIC_DATE_PATTERN.test(text)
    ? order && ORDERED_FORMATS[order]
    : /^\d{4}\D/.test(text)
      ? YEAR_FIRST_FORMATS
      : UNAMBIGUOUS_FORMATS;
  const spacedText = text.replaceAll(/[\s,./-]+/g, " ").trim();
  return formats?.map((pattern) => parse(spacedText, pattern, new Date())).find(isValid);
}

/** Returns a function that gives a cell's day as `YYYY-MM-DD`, or `undefined` if the cell is not a date. */
export function createDayParser(order: DateOrder | undefined): (text: string) => string | undefined {
  // A file has few distinct days, and parsing one costs more than the rest of its row.
  const daysByText = new Map<string, string>();

  return (text) => {
    if (ZONED_TIMESTAMP_PATTERN.test(text)) return new Date(text).toJSON()?.slice(0, "YYYY-MM-DD".length);

    const dateText = text.replace(TIME_PATTERN, "");
    if (!daysByText.has(dateText)) {
      const date = parseLocalDate(dateText, order);
      if (date) daysByText.set(dateText, format(date, "yyyy-MM-dd"));
    }
    return daysByText.get(dateText);
  };
}

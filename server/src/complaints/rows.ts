import { addHours } from "date-fns";
import type { CountryCode } from "libphonenumber-js/max";

import { OperatorError } from "../config/operator-error";
import type { CsvLayout } from "../imports/csv-layout";
import { InvalidRowError, readCsvBatches, type CsvValues } from "../imports/csv-rows";
import { requireNumberCell } from "../imports/number-cell";
import type { SpamCategory } from "../reputation/score";
import { createDayParser, findDateOrder, type DateOrder } from "./dates";
import { mapCategory, parseCount, type ComplaintField } from "./format";

export const MAX_COMPLAINT_COUNT = 1_000_000;
/** The furthest that a time zone is ahead of UTC. */
const MAX_UTC_OFFSET_HOURS = 14;

export interface ComplaintRow {
  number: string;
  category: SpamCategory;
  /** `null` if the row is one complaint, rather than a total. */
  count: number | null;
  /** `YYYY-MM-DD`. */
  day: string | null;
}

function selectDate({ date, filingDate }: CsvValues<ComplaintField>): string {
  return date || filingDate;
}

/** Reads until a date settles the order of day and month. Throws if the file has ambiguous dates only. */
export async function detectDateOrder(layout: CsvLayout<ComplaintField>): Promise<DateOrder | undefined> {
  let ambiguousDate: string | undefined;
  for await (const dates of readCsvBatches(layout, selectDate)) {
    for (const date of dates) {
      const order = findDateOrder(date);
      if (order === "ambiguous") ambiguousDate ??= date;
      else if (order) return order;
    }
    // The first batch decides whether the file uses such dates at all.
    if (!ambiguousDate) return undefined;
  }
  if (!ambiguousDate) return undefined;
  throw new OperatorError(
    `${layout.path} has dates such as ${JSON.stringify(ambiguousDate)}, whose day and month cannot be told apart. Pass --date-order month-first or --date-order day-first.`,
  );
}

function requireCount(text: string): number {
  const count = parseCount(text);
  if (count && count <= MAX_COMPLAINT_COUNT) return count;
  throw new InvalidRowError(
    `count ${JSON.stringify(text)} is not a whole number from 1 to ${MAX_COMPLAINT_COUNT}`,
  );
}

interface RowParserOptions {
  homeRegion: CountryCode;
  dateOrder: DateOrder | undefined;
  now: Date;
}

export function createRowParser({ homeRegion, dateOrder, now }: RowParserOptions) {
  const parseDay = createDayParser(dateOrder);
  const latestTime = addHours(now, MAX_UTC_OFFSET_HOURS).toISOString();

  function requireDay(text: string): string {
    const day = parseDay(text);
    if (day && day <= latestTime) return day;
    const advice = findDateOrder(text)
      ? " in the order of the other rows; see --date-order"
      : ", such as 2027-01-31";
    throw new InvalidRowError(
      `date ${JSON.stringify(text)} ${day ? "is in the future" : `is not a date${advice}`}`,
    );
  }

  return (values: CsvValues<ComplaintField>): ComplaintRow => {
    const date = selectDate(values);
    return {
      number: requireNumberCell(values.number, homeRegion),
      category: mapCategory(values.category),
      count: values.count ? requireCount(values.count) : null,
      day: date ? requireDay(date) : null,
    };
  };
}

import { subDays } from "date-fns";
import { drizzle } from "drizzle-orm/node-postgres";
import type { CountryCode } from "libphonenumber-js/max";

import type { Database } from "../database/connection";
import { copyRows } from "../imports/copy";
import { describeCsvLayout, detectCsvLayout } from "../imports/csv-layout";
import { readCsvBatches } from "../imports/csv-rows";
import type { ImportReporter } from "../imports/reporter";
import { REPORT_WINDOW_DAYS } from "../reputation/score";
import type { DateOrder } from "./dates";
import { createComplaintFormat } from "./format";
import { createStagingTable, mergeStagedRows, STAGING_TABLE_NAME } from "./merge";
import { createRowParser, detectDateOrder } from "./rows";

interface ImportOptions {
  path: string;
  homeRegion: CountryCode;
  now: Date;
  reporter: ImportReporter;
  /** Detected from the file if absent. */
  dateOrder?: DateOrder;
}

export interface ImportSummary {
  importedRowCount: number;
  /** Valid rows that are too old to affect a score. */
  expiredRowCount: number;
  skippedRowCount: number;
  numberCount: number;
}

/** Reads the whole file before it changes anything. An interrupted import is completed by running it again. */
export async function importComplaints(database: Database, options: ImportOptions): Promise<ImportSummary> {
  const { path, homeRegion, now, reporter } = options;
  const layout = await detectCsvLayout(path, createComplaintFormat(homeRegion));
  const dateOrder = options.dateOrder ?? (await detectDateOrder(layout));
  reporter.reportMessage(describeCsvLayout(layout));

  const windowStart = subDays(now, REPORT_WINDOW_DAYS).toISOString();
  const rowCounts = { importedRowCount: 0, expiredRowCount: 0 };

  async function* readCurrentRows() {
    for await (const rows of readCsvBatches(
      layout,
      createRowParser({ homeRegion, dateOrder, now }),
      reporter,
    )) {
      const currentRows = rows.filter(({ day }) => day === null || day > windowStart);
      rowCounts.importedRowCount += currentRows.length;
      rowCounts.expiredRowCount += rows.length - currentRows.length;
      yield currentRows.map(({ number, category, count, day }) => [number, category, count, day]);
    }
  }

  const client = await database.$client.connect();
  try {
    const session = drizzle(client);
    await createStagingTable(session);
    await copyRows(client, STAGING_TABLE_NAME, readCurrentRows());
    const numberCount = await mergeStagedRows(session, now, reporter);
    return { ...rowCounts, skippedRowCount: reporter.skippedRowCount, numberCount };
  } finally {
    // Destroying the connection drops its temporary tables and settings.
    client.release(true);
  }
}

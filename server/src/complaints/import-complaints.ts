import { PassThrough, pipeline, Readable } from "node:stream";

import { subDays } from "date-fns";
import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type { CountryCode } from "libphonenumber-js/max";
import type { PoolClient } from "pg";

import type { Database } from "../database/connection";
import { copyRows, type CopyValue } from "../imports/copy";
import { describeCsvLayout, detectCsvLayout } from "../imports/csv-layout";
import { readCsvBatches } from "../imports/csv-rows";
import type { ImportReporter } from "../imports/reporter";
import { getLockId } from "../reputation/counts";
import { REPORT_WINDOW_DAYS } from "../reputation/score";
import type { DateOrder } from "./dates";
import { createComplaintFormat } from "./format";
import { createStagingTable, mergeStagedRows, STAGING_TABLE_NAME } from "./merge";
import { createRowParser, detectDateOrder, type ComplaintRow } from "./rows";

/** Each partition has its own connection and its own share of the number locks, so they merge in parallel. */
const PARTITION_COUNT = 4;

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

/** Returns the staging table's rows, by partition index. */
function partitionRows(rows: ComplaintRow[]): CopyValue[][][] {
  const partitions = Array.from({ length: PARTITION_COUNT }, (): CopyValue[][] => []);
  for (const { number, category, count, day } of rows) {
    partitions[getLockId(number) % PARTITION_COUNT]?.push([number, category, count, day]);
  }
  return partitions;
}

async function* selectPartition(batches: AsyncIterable<CopyValue[][][]>, partitionIndex: number) {
  for await (const partitions of batches) yield partitions[partitionIndex] ?? [];
}

/** Feeds every client's COPY from `source`. A failure of the source or of one COPY ends all of them. */
async function stageBatches(clients: PoolClient[], source: Readable): Promise<void> {
  source.setMaxListeners(0);
  await Promise.all(
    clients.map((client, partitionIndex) => {
      const batches = pipeline(source, new PassThrough({ objectMode: true, highWaterMark: 2 }), () => {});
      return copyRows(client, STAGING_TABLE_NAME, selectPartition(batches, partitionIndex));
    }),
  );
}

async function stageFile(clients: PoolClient[], options: ImportOptions) {
  const { path, homeRegion, now, reporter } = options;
  const layout = await detectCsvLayout(path, createComplaintFormat(homeRegion));
  const dateOrder = options.dateOrder ?? (await detectDateOrder(layout));
  reporter.reportMessage(describeCsvLayout(layout));
  await Promise.all(clients.map((client) => createStagingTable(drizzle(client))));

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
      yield partitionRows(currentRows);
    }
  }

  await stageBatches(clients, Readable.from(readCurrentRows(), { highWaterMark: 1 }));
  return rowCounts;
}

/** Reads the whole file before it changes anything. An interrupted import is completed by running it again. */
export async function importComplaints(database: Database, options: ImportOptions): Promise<ImportSummary> {
  const { now, reporter } = options;
  const clients: PoolClient[] = [];
  let numberCount = 0;

  function countMergedNumbers(batchNumberCount: number): void {
    numberCount += batchNumberCount;
    reporter.reportProgress("Numbers updated", numberCount);
  }

  try {
    while (clients.length < PARTITION_COUNT) clients.push(await database.$client.connect());
    const rowCounts = await stageFile(clients, options);
    await Promise.all(clients.map((client) => mergeStagedRows(drizzle(client), now, countMergedNumbers)));
    await database.execute(sql`analyze complaints, number_reputations`);
    return { ...rowCounts, skippedRowCount: reporter.skippedRowCount, numberCount };
  } finally {
    // Destroying a connection drops its temporary tables and settings.
    clients.forEach((client) => client.release(true));
  }
}

import { constants, setPriority } from "node:os";
import { parseArgs } from "node:util";

import { z } from "zod";

import { DATE_ORDERS } from "../complaints/dates";
import { importComplaints } from "../complaints/import-complaints";
import { readDatabaseConfig } from "../config/config";
import { OperatorError, runCommand } from "../config/operator-error";
import { runWithMigratedDatabase } from "../database/migrate";
import { resolveArgumentPath } from "../imports/argument-path";
import { createImportReporter, formatCount } from "../imports/reporter";
import { REPORT_WINDOW_DAYS } from "../reputation/score";

const USAGE = `Usage: npm run import:complaints -- FILE [--date-order ${DATE_ORDERS.join("|")}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.strictObject({ "date-order": z.enum(DATE_ORDERS).optional() }),
});

await runCommand(async () => {
  const result = argumentsSchema.safeParse(
    parseArgs({ options: { "date-order": { type: "string" } }, strict: false }),
  );
  if (!result.success) throw new OperatorError(USAGE);
  const { positionals, values } = result.data;
  // A server on the same machine keeps its latency, and an idle machine still runs the import at full speed.
  setPriority(constants.priority.PRIORITY_LOW);

  const { databaseUrl, homeRegion } = readDatabaseConfig(process.env);
  const summary = await runWithMigratedDatabase(databaseUrl, (database) =>
    importComplaints(database, {
      path: resolveArgumentPath(positionals[0]),
      dateOrder: values["date-order"],
      homeRegion,
      now: new Date(),
      reporter: createImportReporter(),
    }),
  );

  console.log(
    `Imported ${formatCount(summary.importedRowCount)} rows for ${formatCount(summary.numberCount)} numbers. ` +
      `Older than ${REPORT_WINDOW_DAYS} days: ${formatCount(summary.expiredRowCount)}. ` +
      `Skipped: ${formatCount(summary.skippedRowCount)}.`,
  );
  if (summary.skippedRowCount > 0 && summary.importedRowCount + summary.expiredRowCount === 0) {
    throw new OperatorError("No row is valid. The reasons are listed above.");
  }
});

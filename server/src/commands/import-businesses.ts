import { readDatabaseConfig } from "../config/config";
import { OperatorError, runCommand } from "../config/operator-error";
import { runWithMigratedDatabase } from "../database/migrate";
import { importBusinesses } from "../directory/import/import-businesses";
import { resolveArgumentPath } from "../imports/argument-path";
import { createImportReporter, formatCount } from "../imports/reporter";

await runCommand(async () => {
  const [path, ...extraArguments] = process.argv.slice(2);
  if (!path || extraArguments.length > 0) {
    throw new OperatorError("Usage: npm run import:businesses -- FILE.osm.pbf|FILE.csv");
  }

  const { databaseUrl, homeRegion } = readDatabaseConfig(process.env);
  const { addedCount, updatedCount, unchangedCount, skippedCount } = await runWithMigratedDatabase(
    databaseUrl,
    (database) =>
      importBusinesses(database, {
        path: resolveArgumentPath(path),
        homeRegion,
        now: new Date(),
        reporter: createImportReporter(),
      }),
  );

  console.log(
    `Added: ${formatCount(addedCount)}. Updated: ${formatCount(updatedCount)}. ` +
      `Unchanged: ${formatCount(unchangedCount)}. Skipped: ${formatCount(skippedCount)}.`,
  );
  if (addedCount + updatedCount + unchangedCount === 0) {
    throw new OperatorError(`${path} holds no valid business.`);
  }
});

// A server for the browser tests, with the complaints of COMPLAINTS_PATH and a clock fixed at CURRENT_TIME.
import { createDevDependencies, createMigratedDatabase } from "../../dev/dependencies";
import { devEnvironment } from "../../dev/environment";
import { importComplaints } from "../../src/complaints/import-complaints";
import { readConfig } from "../../src/config/config";
import { createImportReporter } from "../../src/imports/reporter";
import { startServer } from "../../src/server";

const config = readConfig(devEnvironment);
const now = new Date(process.env.CURRENT_TIME);

await createMigratedDatabase(config.databaseUrl);
const dependencies = { ...(await createDevDependencies(config)), getCurrentTime: () => now };
await importComplaints(dependencies.database, {
  path: process.env.COMPLAINTS_PATH,
  homeRegion: config.homeRegion,
  now,
  reporter: createImportReporter(),
});
const server = await startServer(dependencies);
console.log(`Complaint server listening on ${server.url}`);

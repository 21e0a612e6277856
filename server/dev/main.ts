import { readConfig } from "../src/config/config";
import { runCommand } from "../src/config/operator-error";
import { startWorker } from "../src/jobs/worker";
import { jobs } from "../src/registry";
import { startServer } from "../src/server";
import { createDevDependencies, createMigratedDatabase } from "./dependencies";
import { devEnvironment } from "./environment";
import { seedDatabase } from "./seed";

await runCommand(async () => {
  const config = readConfig(devEnvironment);
  await createMigratedDatabase(config.databaseUrl);
  const dependencies = await createDevDependencies(config);
  await seedDatabase(dependencies);
  await startWorker(dependencies, jobs);
  const server = await startServer(dependencies);
  console.log(`Ringwell dev server listening on ${server.url}`);
});

import { once } from "node:events";

import { readConfig } from "./config/config";
import { runCommand } from "./config/operator-error";
import { connectDatabase } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { createGateways } from "./gateways";
import { startWorker } from "./jobs/worker";
import { createLogger } from "./logging/logger";
import { jobs } from "./registry";
import { startServer } from "./server";

/** A job that is still running by then is resumed by another instance, as after a kill. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

await runCommand(async () => {
  const config = readConfig(process.env);
  const gateways = createGateways(process.env);
  const logger = createLogger(config.logLevel);
  const database = await connectDatabase(config.databaseUrl, config.databasePoolSize);
  await migrateDatabase(database);

  const dependencies = { ...gateways, config, logger, database, getCurrentTime: () => new Date() };
  const worker = await startWorker(dependencies, jobs);
  const server = await startServer(dependencies);
  const stopSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  logger.info({ url: server.url, metricsUrl: server.metricsUrl }, "Listening");

  // If the worker fails, the process ends with status 1, so that its supervisor restarts it.
  const exitCode = await Promise.race([
    stopSignal.then(() => 0),
    worker.promise.then(
      () => 1,
      () => 1,
    ),
  ]);
  logger.info({ exitCode }, "Draining");
  setTimeout(() => process.exit(exitCode), SHUTDOWN_TIMEOUT_MS);
  await Promise.allSettled([server.stop(), worker.stop()]);
  await database.$client.end();
  process.exit(exitCode);
});

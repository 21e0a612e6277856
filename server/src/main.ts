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

  await stopSignal;
  logger.info("Draining");
  await Promise.all([server.stop(), worker.stop()]);
  await database.$client.end();
  process.exit(0);
});

import { fileURLToPath } from "node:url";

import type { Config } from "../src/config/config";
import { connectDatabase } from "../src/database/connection";
import { migrateDatabase } from "../src/database/migrate";
import type { Dependencies } from "../src/dependencies";
import { createLogger } from "../src/logging/logger";
import { createDatabaseIfMissing } from "./databases";
import { createFakeGateways } from "./gateways";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../drizzle", import.meta.url));

export async function createMigratedDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database, MIGRATIONS_DIRECTORY).finally(() => database.$client.end());
}

/** The real database of `config`, with a stand-in for every gateway. */
export async function createDevDependencies(config: Config): Promise<Dependencies> {
  return {
    config,
    database: await connectDatabase(config.databaseUrl, config.databasePoolSize),
    logger: createLogger(config.logLevel),
    getCurrentTime: () => new Date(),
    ...(await createFakeGateways(config)),
  };
}

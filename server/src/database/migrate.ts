import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";

import { connectDatabase, type Database } from "./connection";

const MIGRATION_LOCK_ID = 7_464_935;

/** Applies pending migrations from `migrationsDirectory`. An advisory lock serializes concurrent instances. */
export async function migrateDatabase(database: Database, migrationsDirectory = "drizzle"): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: database.$client });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

/** Calls `action` with the migrated database at `databaseUrl`, and closes the connections afterwards. */
export async function runWithMigratedDatabase<Result>(
  databaseUrl: string,
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    return await action(database);
  } finally {
    await database.$client.end();
  }
}

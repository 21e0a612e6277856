import type { SqlConnection } from "@/lib/services/storage";

import bundle from "./migrations/migrations";
import { runInTransaction } from "./transaction";

/**
 * Applies each pending drizzle-kit migration in its own transaction. `user_version` counts the applied ones.
 * Drizzle's own migrators need either a file system or the synchronous driver.
 */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.execute("pragma user_version", []);
  const appliedCount = Number(versionRow?.[0]);
  const migrations: string[] = Object.values(bundle.migrations);

  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      for (const statement of migration.split("--> statement-breakpoint"))
        await connection.execute(statement, []);
      await connection.execute(`pragma user_version = ${index + 1}`, []);
    });
  }
  await connection.execute("pragma foreign_keys = on", []);
  // Otherwise a deleted note, call or transcript stays readable in the file's free pages.
  await connection.execute("pragma secure_delete = on", []);
}

import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import pLimit from "p-limit";

import type { SqlConnection } from "@/lib/services/storage";

import { migrateDatabase } from "./migrate";
import { runInTransaction } from "./transaction";

/** Use `batch` for atomic writes. `transaction` would also capture other callers' statements. */
export type Database = Omit<SqliteRemoteDatabase, "transaction">;

interface Statement {
  sql: string;
  params: unknown[];
  method: "run" | "all" | "values" | "get";
}

/** Migrates the phone's SQLite database, and returns its Drizzle client. */
export async function createDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  const enqueue = pLimit(1);

  async function executeStatement({ sql, params, method }: Statement) {
    const rows = await connection.execute(sql, params);
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  }

  async function executeStatements(statements: Statement[]) {
    const results = [];
    for (const statement of statements) results.push(await executeStatement(statement));
    return results;
  }

  return drizzle(
    (sql, params, method) => enqueue(() => executeStatement({ sql, params, method })),
    (statements) => enqueue(() => runInTransaction(connection, () => executeStatements(statements))),
  );
}

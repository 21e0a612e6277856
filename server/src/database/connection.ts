import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

import { OperatorError } from "../config/operator-error";

const CONNECTION_TIMEOUT_MS = 5_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

/** Opens a pool and checks that PostgreSQL answers. Close it with `database.$client.end()`. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // The pool replaces a broken connection, and its query rejects. An unhandled "error" event would end the process.
  const ignoreConnectionError = () => {};
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));

  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start it, or set DATABASE_URL to its address.`,
      { cause: error },
    );
  }
  return drizzle(pool);
}

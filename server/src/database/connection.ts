import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

import { OperatorError } from "../config/operator-error";

export const DEFAULT_POOL_SIZE = 20;

/** TCP keep-alive detects a database host that has disappeared without closing its connections. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

/** Drizzle's pooled transaction never releases a connection on which BEGIN fails, so restarts would empty the pool. */
function createTransactionRunner(pool: pg.Pool): Database["transaction"] {
  return async (callback, config) => {
    const client = await pool.connect();
    return drizzle(client)
      .transaction(callback, config)
      .finally(() => client.release());
  };
}

/** Opens a pool and checks that PostgreSQL answers. Close it with `database.$client.end()`. */
export async function connectDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Promise<Database> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: poolSize, ...CONNECTION_OPTIONS });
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
  return Object.assign(drizzle(pool), { transaction: createTransactionRunner(pool) });
}

export function isDatabaseAvailable(database: Database): Promise<boolean> {
  return database.$client.query("select 1").then(
    () => true,
    () => false,
  );
}

import pg from "pg";

import { connectDatabase } from "../src/database/connection";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryMaintenanceDatabase(databaseUrl: string, statement: string, values: string[] = []) {
  const { $client: pool } = await connectDatabase(replaceDatabaseName(databaseUrl, "postgres"));
  return pool.query(statement, values).finally(() => pool.end());
}

/** Creates the database that `databaseUrl` names, as a copy of the one that `templateUrl` names, if given. */
export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existing = await queryMaintenanceDatabase(databaseUrl, "select from pg_database where datname = $1", [
    name,
  ]);
  if (existing.rowCount) return;

  const templateName = templateUrl ? getDatabaseName(templateUrl) : "template1";
  await queryMaintenanceDatabase(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `drop database if exists ${name} with (force)`);
}

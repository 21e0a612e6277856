import { sql } from "drizzle-orm";

/** Returns every row of the application's tables as `{ table, row }`, in a stable order. */
export async function readAllRows(database) {
  const { rows: tables } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by tablename`,
  );
  const queries = tables.map(
    ({ tablename }) =>
      sql`select ${tablename}::text as table, to_jsonb(stored) as row from ${sql.identifier(tablename)} as stored`,
  );
  return (await database.execute(sql`${sql.join(queries, sql` union all `)} order by 1, 2`)).rows;
}

export async function readAllIds(database) {
  return (await readAllRows(database)).flatMap(({ row }) => (typeof row.id === "string" ? [row.id] : []));
}

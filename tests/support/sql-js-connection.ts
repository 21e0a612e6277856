import initSqlJs from "sql.js";

/** Real SQLite, in memory. */
export async function openSqlJsConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();
  return { execute: async (sql, params) => database.exec(sql, params)[0]?.values ?? [] };
}

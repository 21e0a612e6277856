import type { SqlConnection } from "@/lib/services/storage";

export async function runInTransaction<Result>(
  connection: SqlConnection,
  executeStatements: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("begin", []);
  try {
    const result = await executeStatements();
    await connection.execute("commit", []);
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.execute("rollback", []).catch(() => {});
    throw error;
  }
}

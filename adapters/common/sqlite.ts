import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";

import type { SqlConnection } from "@/lib/services/storage";

export async function openSqliteDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("ringwell.db");
  return {
    async execute(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(
          params as SQLiteBindValue[],
        );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

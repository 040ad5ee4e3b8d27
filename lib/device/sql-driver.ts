import { openDatabaseAsync } from "expo-sqlite";

import type { SqlDriver, SqlValue } from "@/lib/services";

export const DATABASE_NAME = "final-six.db";

export async function openDeviceSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => connection.execAsync(sql),
    async query(sql, parameters) {
      const statement = await connection.prepareAsync(sql);
      try {
        // Raw rows keep every column of a join, also those with the same name.
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            parameters,
          );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => connection.closeAsync(),
  };
}

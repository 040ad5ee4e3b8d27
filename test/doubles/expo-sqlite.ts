/** A double of expo-sqlite 57's asynchronous API on an in-memory database. */
import SqliteConnection from "better-sqlite3";

import type { SqlValue } from "@/lib/services";
import { createNodeSqlDriver } from "@/scripts/node-services/sql-driver";

export const fakeSqlite = { openStatementCount: 0 };

export async function openDatabaseAsync() {
  const connection = new SqliteConnection(":memory:");
  // SQLite's own default, which better-sqlite3 changes.
  connection.pragma("foreign_keys = off");
  const driver = createNodeSqlDriver(connection);
  return {
    execAsync: driver.execute,
    closeAsync: driver.close,
    async prepareAsync(sql: string) {
      let isFinalized = false;
      fakeSqlite.openStatementCount++;
      return {
        async executeForRawResultAsync(parameters: SqlValue[]) {
          const rows = await driver.query(sql, parameters);
          return {
            async getAllAsync() {
              await new Promise((resolve) => setTimeout(resolve, 0));
              if (isFinalized) {
                throw new Error("Access to closed resource");
              }
              return rows;
            },
          };
        },
        async finalizeAsync() {
          isFinalized = true;
          fakeSqlite.openStatementCount--;
        },
      };
    },
  };
}

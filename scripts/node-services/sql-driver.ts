import type { Database } from "better-sqlite3";

import type { SqlDriver, SqlValue } from "@/lib/services";

/** Adapts a better-sqlite3 connection, for scripts and tests. */
export function createNodeSqlDriver(connection: Database): SqlDriver {
  return {
    async execute(sql) {
      connection.exec(sql);
    },
    async query(sql, parameters) {
      const statement = connection.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) {
        return statement.raw().all(...parameters);
      }
      statement.run(...parameters);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}

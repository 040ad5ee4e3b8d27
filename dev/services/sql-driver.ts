import { openDeviceSqlDriver } from "@/lib/device/sql-driver";
import type { SqlDriver } from "@/lib/services";

/** Each `localStorage` key takes a table name, such as "tracks". */
const STALLED_TABLE_KEY = "preview.stalledTable";
const FAILING_TABLE_KEY = "preview.failingTable";
const STALL_POLL_INTERVAL_MS = 100;

function isReadOfStoredTable(sql: string, storageKey: string): boolean {
  const tableName = localStorage.getItem(storageKey);
  return (
    tableName !== null &&
    sql.startsWith("select") &&
    sql.includes(` from "${tableName}"`)
  );
}

/** The phone's driver, whose reads can stall or fail to show those states. */
export async function openPreviewSqlDriver(): Promise<SqlDriver> {
  const driver = await openDeviceSqlDriver();
  return {
    ...driver,
    async query(sql, parameters) {
      while (isReadOfStoredTable(sql, STALLED_TABLE_KEY)) {
        await new Promise((resolve) =>
          setTimeout(resolve, STALL_POLL_INTERVAL_MS),
        );
      }
      if (isReadOfStoredTable(sql, FAILING_TABLE_KEY)) {
        throw new Error("disk I/O error");
      }
      return driver.query(sql, parameters);
    },
  };
}

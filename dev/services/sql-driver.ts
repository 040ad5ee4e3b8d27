import { openDeviceSqlDriver } from "@/lib/device/sql-driver";
import { UserFacingError } from "@/lib/errors";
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

/** The browser lets one tab at a time hold the database's files. */
export function rethrowOpenError(error: unknown): never {
  throw String(error).includes("NoModificationAllowedError")
    ? new UserFacingError(
        "Final Six is open in another tab. Close that tab and reload this one.",
      )
    : error;
}

/** The phone's driver, whose reads can stall or fail to show those states. */
export async function openPreviewSqlDriver(): Promise<SqlDriver> {
  const driver = await openDeviceSqlDriver().catch(rethrowOpenError);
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

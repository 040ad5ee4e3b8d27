import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { migrateDatabase } from "@/lib/database/migrate";
import { runInSqlTransaction } from "@/lib/database/sql-transaction";
import type { SqlDriver } from "@/lib/services";

/** The cache, in KiB, holds 15,000 tracks, so a bulk edit writes each page once. */
const CONNECTION_PRAGMAS = `
  pragma journal_mode = wal;
  pragma foreign_keys = on;
  pragma cache_size = -16000;`;

export type Orm = SqliteRemoteDatabase;

export type Transaction = {
  orm: Orm;
  /**
   * Runs `callback` after the commit and before the next queued task. Stores
   * publish to their atoms here, so memory never holds what was not saved.
   */
  onCommit(callback: () => void): void;
};

/**
 * One connection whose tasks run one at a time, because overlapping
 * transactions on it would roll each other back. A task that awaits another
 * task of the same database deadlocks.
 */
export type Database = {
  runQuery<Result>(task: (orm: Orm) => PromiseLike<Result>): Promise<Result>;
  runTransaction<Result>(
    task: (transaction: Transaction) => PromiseLike<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
};

/** Migrates the database of `driver`. Closes `driver` when that fails. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  try {
    await migrateDatabase(driver);
    await driver.execute(CONNECTION_PRAGMAS);
  } catch (error) {
    await driver.close();
    throw error;
  }
  return createDatabase(driver);
}

function createDatabase(driver: SqlDriver): Database {
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await driver.query(sql, parameters);
    return { rows: method === "get" ? (rows[0] ?? []) : rows };
  });
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(
    task: () => PromiseLike<Result>,
  ): Promise<Result> {
    const result = queueTail.then(task);
    // The caller gets the rejection; the queue only needs the task to settle.
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    runQuery: (task) => enqueueTask(() => task(orm)),
    runTransaction: (task) =>
      enqueueTask(async () => {
        const commitCallbacks: (() => void)[] = [];
        const result = await runInSqlTransaction(driver, () =>
          task({ orm, onCommit: (callback) => commitCallbacks.push(callback) }),
        );
        commitCallbacks.forEach((callback) => callback());
        return result;
      }),
    close: () => enqueueTask(() => driver.close()),
  };
}

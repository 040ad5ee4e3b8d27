import type { SqlDriver } from "@/lib/services";

export async function runInSqlTransaction<Result>(
  driver: SqlDriver,
  task: () => PromiseLike<Result>,
): Promise<Result> {
  await driver.execute("begin immediate");
  try {
    const result = await task();
    await driver.execute("commit");
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back and this statement
    // fails. Its error must not replace the cause.
    await Promise.allSettled([driver.execute("rollback")]);
    throw error;
  }
}

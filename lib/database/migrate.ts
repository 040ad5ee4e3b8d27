import MIGRATIONS from "@/lib/database/migrations/bundle.json";
import { runInSqlTransaction } from "@/lib/database/sql-transaction";
import { UserFacingError } from "@/lib/errors";
import type { SqlDriver } from "@/lib/services";

/**
 * Applies each missing migration in its own transaction. `user_version` is the
 * number of applied migrations. Foreign keys must be off, so that rebuilding a
 * table does not cascade.
 */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const rows = await driver.query("pragma user_version", []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      "Your library was saved by a newer version of Final Six. Update the app to open it.",
    );
  }
  await driver.execute("pragma foreign_keys = off");
  for (const [index, migration] of migrations.entries()) {
    if (index >= storedVersion) {
      await runInSqlTransaction(driver, () =>
        driver.execute(`${migration}\npragma user_version = ${index + 1};`),
      );
    }
  }
}

import { openDatabase } from "@/lib/database/database";
import { openDeviceSqlDriver } from "@/lib/device/sql-driver";
import { fakeSqlite } from "@/test/doubles/expo-sqlite";

jest.mock("expo-sqlite", () =>
  jest.requireActual("@/test/doubles/expo-sqlite"),
);

it("returns rows in column order, also when names repeat", async () => {
  const driver = await openDeviceSqlDriver();

  const rows = await driver.query("select ? as id, ? as id", ["a", null]);

  expect(rows).toEqual([["a", null]]);
});

it("finalizes a statement that fails", async () => {
  const driver = await openDeviceSqlDriver();
  await driver.execute("create table names (name text not null)");

  await expect(
    driver.query("insert into names values (?)", [null]),
  ).rejects.toMatchObject({ code: "SQLITE_CONSTRAINT_NOTNULL" });

  expect(fakeSqlite.openStatementCount).toBe(0);
});

it("has foreign keys on once the database is open", async () => {
  const driver = await openDeviceSqlDriver();

  await openDatabase(driver);

  expect(await driver.query("pragma foreign_keys", [])).toEqual([[1]]);
});

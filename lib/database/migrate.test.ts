import { readFileSync } from "node:fs";

import { openDatabase } from "@/lib/database/database";
import { migrateDatabase } from "@/lib/database/migrate";
import MIGRATIONS from "@/lib/database/migrations/bundle.json";
import { createNodeSqlDriver } from "@/scripts/node-services/sql-driver";
import { DatabaseFiles, interceptStatements } from "@/test/support/sql-faults";

const CREATE_TABLES = `
  create table lists (id text primary key);
  create table items (listId text references lists (id) on delete cascade);
  insert into lists values ('a');
  insert into items values ('a');`;

/** Adds a column the way drizzle-kit does: by rebuilding the table. */
const REBUILD_LISTS = `
  create table new_lists (id text primary key, name text default '');
  insert into new_lists (id) select id from lists;
  drop table lists;
  alter table new_lists rename to lists;`;

const VERSION_1 = {
  version: 1,
  lists: [{ id: "a" }],
  items: [{ listId: "a" }],
};
const VERSION_2 = { ...VERSION_1, version: 2, lists: [{ id: "a", name: "" }] };

const databaseFiles = new DatabaseFiles();

afterEach(() => databaseFiles.deleteAll());

async function createVersion1Database() {
  const connection = databaseFiles.openEmpty();
  const driver = createNodeSqlDriver(connection);
  await migrateDatabase(driver, [CREATE_TABLES]);
  connection.exec("pragma journal_mode = wal; pragma foreign_keys = on;");
  return { connection, driver };
}

function readContent(connection) {
  return {
    version: connection.pragma("user_version", { simple: true }),
    lists: connection.prepare("select * from lists").all(),
    items: connection.prepare("select * from items").all(),
  };
}

it("applies only the missing migration, without cascading a rebuild", async () => {
  const { connection, driver } = await createVersion1Database();

  await migrateDatabase(driver, [CREATE_TABLES, REBUILD_LISTS]);

  expect(readContent(connection)).toEqual(VERSION_2);
});

it("rejects a database of a newer version and leaves its bytes unchanged", async () => {
  const connection = databaseFiles.openEmpty();
  connection.exec(
    `${CREATE_TABLES} pragma user_version = ${MIGRATIONS.length + 1};`,
  );
  const expectedBytes = readFileSync(connection.name);

  await expect(openDatabase(createNodeSqlDriver(connection))).rejects.toThrow(
    "newer version of Final Six",
  );

  expect(readFileSync(connection.name).equals(expectedBytes)).toBe(true);
});

it("rolls back a migration that fails midway", async () => {
  const { connection, driver } = await createVersion1Database();

  await expect(
    migrateDatabase(driver, [
      CREATE_TABLES,
      "drop table lists; drop table absent;",
    ]),
  ).rejects.toMatchObject({ message: "no such table: absent" });

  expect(readContent(connection)).toEqual(VERSION_1);
});

it("keeps the data when the disk fills up during a migration", async () => {
  const { connection, driver } = await createVersion1Database();
  connection.pragma("max_page_count = 1");

  await expect(
    migrateDatabase(driver, [CREATE_TABLES, REBUILD_LISTS]),
  ).rejects.toMatchObject({ code: "SQLITE_FULL" });

  expect(readContent(connection)).toEqual(VERSION_1);
});

it("resumes a migration that was killed at any statement", async () => {
  const { connection, driver } = await createVersion1Database();
  const copies = [];
  const copyDatabase = () =>
    copies.push(databaseFiles.openCopy(connection.name));
  connection.function("copy_database", copyDatabase);
  const tracedMigration = REBUILD_LISTS.replaceAll(
    ";",
    "; select copy_database();",
  );

  await migrateDatabase(interceptStatements(driver, copyDatabase), [
    CREATE_TABLES,
    tracedMigration,
  ]);

  expect(copies.length).toBeGreaterThan(4);
  for (const copy of copies) {
    expect(readContent(copy)).toEqual(VERSION_1);
    await migrateDatabase(createNodeSqlDriver(copy), [
      CREATE_TABLES,
      REBUILD_LISTS,
    ]);
    expect(readContent(copy)).toEqual(VERSION_2);
  }
});

import SqliteConnection from "better-sqlite3";

import { openDatabase } from "@/lib/database/database";
import { readProperty, writeProperty } from "@/lib/database/properties";
import { playlistTracksTable } from "@/lib/database/schema";
import { describeError } from "@/lib/errors";
import { createNodeSqlDriver } from "@/scripts/node-services/sql-driver";

async function openMemoryDatabase() {
  const connection = new SqliteConnection(":memory:");
  const database = await openDatabase(createNodeSqlDriver(connection));
  return { connection, database };
}

function runFailingTransaction(database, onCommitCallback = () => undefined) {
  return database.runTransaction(async ({ orm, onCommit }) => {
    await writeProperty(orm, "failed", 1);
    onCommit(onCommitCallback);
    throw new Error("simulated failure");
  });
}

it("rolls back a failed transaction", async () => {
  const { database } = await openMemoryDatabase();

  await expect(runFailingTransaction(database)).rejects.toThrow(
    "simulated failure",
  );

  expect(
    await database.runQuery((orm) => readProperty(orm, "failed")),
  ).toBeUndefined();
});

it("does not run the commit callbacks of a failed transaction", async () => {
  const { database } = await openMemoryDatabase();
  const callback = jest.fn();

  await expect(runFailingTransaction(database, callback)).rejects.toThrow();

  expect(callback).not.toHaveBeenCalled();
});

it("commits a transaction that overlaps a failing one", async () => {
  const { database } = await openMemoryDatabase();

  await Promise.allSettled([
    runFailingTransaction(database),
    database.runTransaction(({ orm }) => writeProperty(orm, "saved", 2)),
  ]);

  expect(await database.runQuery((orm) => readProperty(orm, "saved"))).toBe(2);
});

it("enforces foreign keys", async () => {
  const { database } = await openMemoryDatabase();

  const error = await database
    .runQuery((orm) =>
      orm
        .insert(playlistTracksTable)
        .values({ ownerId: "a", trackId: "b", position: 0 }),
    )
    .catch((reason) => reason);

  expect(describeError(error)).toContain("FOREIGN KEY");
});

it("reports a full disk as the cause of a failed transaction", async () => {
  const { connection, database } = await openMemoryDatabase();
  connection.pragma("max_page_count = 1");

  const error = await database
    .runTransaction(({ orm }) =>
      writeProperty(orm, "large", "x".repeat(100_000)),
    )
    .catch((reason) => reason);

  expect(describeError(error)).toContain("out of storage");
});

import { previewRestore, restoreBackup } from "@/lib/backup/restore";
import { describeError, STORAGE_FULL_MESSAGE } from "@/lib/errors";
import { createFakeServices } from "@/test/fakes/fake-services";
import {
  createBackupText,
  readPortableData,
  restoreFromText,
  selectBackupFile,
} from "@/test/support/backup";
import { buildTrack } from "@/test/support/builders";
import { DatabaseFiles, interceptStatements } from "@/test/support/sql-faults";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

const LOCAL_DATA = {
  tracks: [buildTrack({ id: "local", md5: "md5-of-waltz" })],
  playlists: [{ id: "playlist", name: "Favorites", trackIds: ["local"] }],
};

const databaseFiles = new DatabaseFiles();

afterEach(() => databaseFiles.deleteAll());

/** Previews a backup. `runRestore` takes a callback for each SQL statement. */
async function prepareRestore() {
  const services = createFakeServices(databaseFiles.openEmpty());
  const driver = await services.openSqlDriver();
  const onStatement = jest.fn();
  services.openSqlDriver = async () => interceptStatements(driver, onStatement);
  const context = await createTestContext(LOCAL_DATA, services);
  selectBackupFile(services, await createBackupText());
  const { backup } = await previewRestore(context);

  async function runRestore(callback) {
    let statementIndex = 0;
    onStatement.mockImplementation(() => callback(statementIndex++));
    try {
      await restoreBackup(context, backup);
      return statementIndex;
    } finally {
      onStatement.mockReset();
    }
  }

  return { context, runRestore, initialData: await readPortableData(context) };
}

it("loses and adds nothing when killed before any statement", async () => {
  const { context, runRestore, initialData } = await prepareRestore();
  const copies = [];

  await runRestore(() =>
    copies.push(databaseFiles.openCopy(context.services.sqliteConnection.name)),
  );

  expect(copies.length).toBeGreaterThan(5);
  for (const copy of copies) {
    const relaunched = await createTestContext({}, createFakeServices(copy));
    expect(await readPortableData(relaunched)).toEqual(initialData);
  }
});

it("has everything when killed right after the commit", async () => {
  const { context, runRestore } = await prepareRestore();

  await runRestore(() => undefined);

  const copy = databaseFiles.openCopy(context.services.sqliteConnection.name);
  const relaunched = await createTestContext({}, createFakeServices(copy));
  expect(await readPortableData(relaunched)).toEqual(
    await readPortableData(context),
  );
});

it("changes nothing when the disk is full at any statement", async () => {
  const statementCount = await (
    await prepareRestore()
  ).runRestore(() => undefined);
  const { context, runRestore, initialData } = await prepareRestore();

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
    const message = await runRestore((statementIndex) => {
      if (statementIndex === failingIndex) {
        throw new Error("database or disk is full");
      }
    }).catch(describeError);

    expect(message).toBe(STORAGE_FULL_MESSAGE);
    expect(await readPortableData(context)).toEqual(initialData);
    expect(await readPortableData(await relaunchContext(context))).toEqual(
      initialData,
    );
  }
});

it("restores on a second try after SQLite ran out of space", async () => {
  const tracks = Array.from({ length: 600 }, () => buildTrack());
  const backupText = await createBackupText({ tracks });
  const context = await createTestContext();
  context.services.sqliteConnection.pragma("max_page_count = 1");
  const message = await restoreFromText(context, backupText).catch(
    describeError,
  );
  context.services.sqliteConnection.pragma("max_page_count = 100000");

  const counts = await restoreFromText(context, backupText);

  expect(message).toBe(STORAGE_FULL_MESSAGE);
  expect(counts.newTrackCount).toBe(600);
});

it("reports a disk too full for the copy of the file", async () => {
  const context = await createTestContext();
  selectBackupFile(context.services, await createBackupText());
  context.services.fileStore.capacityBytes = 0;

  expect(await previewRestore(context).catch(describeError)).toBe(
    STORAGE_FULL_MESSAGE,
  );
});

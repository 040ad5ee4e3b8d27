import { readFileSync } from "node:fs";

import { dancesAtom } from "@/lib/dances/dance-store";
import { playlistsAtom } from "@/lib/library/playlist-store";
import { tracksAtom, tracksByIdAtom } from "@/lib/library/track-store";
import { mapLogEntries } from "@/lib/log/log-queries";
import { templatesAtom } from "@/lib/rounds/template-store";
import { settingsAtom } from "@/lib/settings/settings-store";
import { createFakeServices } from "@/test/fakes/fake-services";
import { readPortableData, restoreFromText } from "@/test/support/backup";
import { DatabaseFiles } from "@/test/support/sql-faults";
import { createTestContext } from "@/test/support/test-context";

const DATABASE_PATH = "test/fixtures/stored-data/version-1.db";
const BACKUP_PATH = "test/fixtures/stored-data/version-1-backup.json";

const backupText = readFileSync(BACKUP_PATH, "utf8");
const databaseFiles = new DatabaseFiles();

afterEach(() => databaseFiles.deleteAll());

function openStoredDatabase() {
  const connection = databaseFiles.openCopy(DATABASE_PATH);
  return createTestContext({}, createFakeServices(connection));
}

it("opens every record of the version 1 database", async () => {
  const expected = JSON.parse(backupText);

  const context = await openStoredDatabase();

  const { store } = context;
  expect(store.get(tracksAtom)).toMatchObject(expected.tracks);
  expect(store.get(playlistsAtom)).toMatchObject(expected.playlists);
  expect(store.get(templatesAtom)).toMatchObject(expected.templates);
  expect(store.get(settingsAtom)).toMatchObject(expected.settings);
  expect(store.get(dancesAtom)["standard-waltz"].targetBpm).toBe(85.5);
  expect(await mapLogEntries(context, {}, (entry) => entry)).toMatchObject(
    expected.logEntries,
  );
});

it("keeps the file links of the version 1 database", async () => {
  const { store } = await openStoredDatabase();

  expect(Object.fromEntries(store.get(tracksByIdAtom))).toMatchObject({
    paso: { fileUri: "music/paso.flac", isMissing: false },
    applause: { fileUri: "music/applause.mp3", isMissing: true },
  });
});

it("restores the version 1 backup to the data of that database", async () => {
  const expected = await readPortableData(await openStoredDatabase());
  const context = await createTestContext();

  await restoreFromText(context, backupText);

  expect(await readPortableData(context)).toEqual({
    ...expected,
    tracks: expected.tracks.map((track) => ({
      ...track,
      isMissing: true,
      analysisStatus: track.analysisStatus.replace(/running|failed/, "pending"),
    })),
  });
});

import { encodeBackup } from "@/lib/backup/encode-backup";
import {
  hasChanges,
  previewRestore,
  restoreBackup,
} from "@/lib/backup/restore";
import { dancesAtom, writeTargetBpm } from "@/lib/dances/dance-store";
import { ActionCancelledError } from "@/lib/errors";
import { importJobAtom } from "@/lib/library/import/import-job";
import { playlistsAtom } from "@/lib/library/playlist-store";
import {
  tracksAtom,
  tracksByIdAtom,
  updateTracks,
} from "@/lib/library/track-store";
import { cancelUnlockRequest } from "@/lib/lock/lock-guard";
import { LOCK_AREAS } from "@/lib/lock/lock-record";
import { readLogEntry } from "@/lib/log/log-queries";
import { templatesAtom } from "@/lib/rounds/template-store";
import { settingsAtom, writeSettings } from "@/lib/settings/settings-store";
import {
  createBackupText,
  LINKED_DATA,
  readPortableData,
  restoreFromText,
  selectBackupFile,
} from "@/test/support/backup";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import { enableLock } from "@/test/support/lock";
import { createTestContext } from "@/test/support/test-context";

const LOCAL_WALTZ = buildTrack({ id: "local", md5: "md5-of-waltz" });

async function restoreInto(localData, backupData = LINKED_DATA) {
  const context = await createTestContext(localData);
  await restoreFromText(context, await createBackupText(backupData));
  return context;
}

async function previewInto(localData) {
  const context = await createTestContext(localData);
  selectBackupFile(context.services, await createBackupText());
  return { context, ...(await previewRestore(context)) };
}

async function createContextWithSettings(settings, targetBpms) {
  const context = await createTestContext();
  await context.database.runTransaction(async (transaction) => {
    await writeSettings(context.store, transaction, settings);
    for (const [danceId, bpm] of Object.entries(targetBpms)) {
      await writeTargetBpm(context.store, transaction, danceId, bpm);
    }
  });
  return context;
}

it("previews the counts and stores nothing", async () => {
  const { context, counts } = await previewInto({ tracks: [LOCAL_WALTZ] });

  expect(counts).toEqual({
    newTrackCount: 1,
    updatedTrackCount: 1,
    playlistCount: 1,
    templateCount: 1,
    logEntryCount: 1,
    settingCount: 0,
  });
  expect(context.store.get(tracksAtom)).toEqual([LOCAL_WALTZ]);
});

it("points playlists and the log at the local track of the same content", async () => {
  const context = await restoreInto({ tracks: [LOCAL_WALTZ] });

  expect(context.store.get(playlistsAtom)[0].trackIds).toEqual(["local"]);
  expect((await readLogEntry(context, "entry")).items[0].trackId).toBe("local");
});

it("does not match a track of the same MD5 and another size", async () => {
  const { store } = await restoreInto({
    tracks: [{ ...LOCAL_WALTZ, sizeBytes: 1 }],
  });

  expect(store.get(tracksAtom)).toHaveLength(3);
});

it("stores an unmatched track as missing, in its break list", async () => {
  const { store } = await restoreInto({});

  const [trackId] = store.get(templatesAtom)[0].breakTrackIds;
  expect(store.get(tracksByIdAtom).get(trackId)).toMatchObject({
    title: "applause",
    isMissing: true,
  });
});

it("takes neither an id nor a path from the file for a track", async () => {
  const json = JSON.parse(await createBackupText({ tracks: [buildTrack()] }));
  Object.assign(json.tracks[0], { id: "../SQLite", fileUri: "../SQLite/a.db" });
  const context = await createTestContext();

  await restoreFromText(context, JSON.stringify(json));

  const [{ id, fileUri }] = context.store.get(tracksAtom);
  expect(id).toMatch(/^[\da-f-]{36}$/);
  expect(fileUri).toBe(`music/${id}`);
});

it("drops a playlist's reference to a track that the backup lacks", async () => {
  const json = JSON.parse(await createBackupText());
  json.playlists[0].trackIds = ["unknown", "waltz", "waltz"];
  const context = await createTestContext({ tracks: [LOCAL_WALTZ] });

  await restoreFromText(context, JSON.stringify(json));

  expect(context.store.get(playlistsAtom)[0].trackIds).toEqual(["local"]);
});

it("appends to a local playlist and keeps its name", async () => {
  const { store } = await restoreInto({
    tracks: [LOCAL_WALTZ, buildTrack({ id: "other" })],
    playlists: [{ id: "playlist", name: "Renamed", trackIds: ["other"] }],
  });

  expect(store.get(playlistsAtom)).toEqual([
    { id: "playlist", name: "Renamed", trackIds: ["other", "local"] },
  ]);
});

it("points a template at the local playlist of the same name", async () => {
  const { store } = await restoreInto({
    playlists: [{ id: "local", name: "FAVORITES", trackIds: [] }],
  });

  expect(store.get(templatesAtom)[0].sources.playlists).toEqual(["local"]);
});

it("keeps the local version of a template", async () => {
  const template = buildTemplate({ id: "template", danceLengthSec: 60 });

  const { store } = await restoreInto({ templates: [template] });

  expect(store.get(templatesAtom)).toEqual([template]);
});

it("fills only the settings that the user did not set here", async () => {
  const source = await createContextWithSettings(
    { signalSound: "bell", tempoUnit: "bars" },
    {},
  );
  const context = await createContextWithSettings({ signalSound: "beep" }, {});

  await restoreFromText(context, await encodeBackup(source));

  expect(context.store.get(settingsAtom)).toMatchObject({
    signalSound: "beep",
    tempoUnit: "bars",
  });
});

it("fills only the target tempi that the user did not set here", async () => {
  const source = await createContextWithSettings(
    {},
    { "latin-jive": 168, "latin-rumba": 104 },
  );
  const context = await createContextWithSettings({}, { "latin-jive": 176 });

  await restoreFromText(context, await encodeBackup(source));

  expect(context.store.get(dancesAtom)).toMatchObject({
    "latin-jive": { targetBpm: 176 },
    "latin-rumba": { targetBpm: 104 },
  });
});

it("keeps an edit made between the preview and the restore", async () => {
  const { context, backup } = await previewInto({ tracks: [LOCAL_WALTZ] });
  await updateTracks(context, ["local"], (track) => ({
    ...track,
    rating: 1,
    editedFields: ["rating"],
  }));

  await restoreBackup(context, backup);

  expect(context.store.get(tracksByIdAtom).get("local").rating).toBe(1);
});

it("changes nothing in the second of two concurrent restores", async () => {
  const { context, backup } = await previewInto({});

  const results = await Promise.all([
    restoreBackup(context, backup),
    restoreBackup(context, backup),
  ]);

  expect(results.map(hasChanges)).toEqual([true, false]);
});

it("refuses while an import is running", async () => {
  const { context, backup } = await previewInto({});
  context.store.set(importJobAtom, {
    state: "running",
    progress: { step: "scanning", fileCount: 0 },
    isCancelling: false,
  });

  await expect(restoreBackup(context, backup)).rejects.toThrow(
    "still being imported",
  );
});

it.each(LOCK_AREAS)("needs the code while %s is locked", async (area) => {
  const { context, backup } = await previewInto({});
  await enableLock(context, [area]);
  const expectedData = await readPortableData(context);

  const restore = restoreBackup(context, backup);
  cancelUnlockRequest(context.store);

  await expect(restore).rejects.toThrow(ActionCancelledError);
  expect(await readPortableData(context)).toEqual(expectedData);
});

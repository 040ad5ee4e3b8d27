import * as fc from "fast-check";

import { encodeBackup } from "@/lib/backup/encode-backup";
import { hasChanges } from "@/lib/backup/restore";
import { DANCE_IDS, DANCE_STYLES } from "@/lib/dances/catalog";
import { writeTargetBpm } from "@/lib/dances/dance-store";
import { importAudioFiles } from "@/lib/library/import/import-audio-files";
import { createPlaylist } from "@/lib/library/playlist-actions";
import {
  assignDance,
  rateTracks,
  setGainCorrection,
  setSkipStart,
  setTempo,
} from "@/lib/library/track-edits";
import { tracksAtom, updateTracks } from "@/lib/library/track-store";
import { writeLogEntries } from "@/lib/log/log-store";
import { writeTemplates } from "@/lib/rounds/template-store";
import { writeSettings } from "@/lib/settings/settings-store";
import { encodeFakeAudioFile } from "@/test/fakes/fake-tag-reader";
import { readPortableData, restoreFromText } from "@/test/support/backup";
import { buildTemplate } from "@/test/support/builders";
import { buildLogEntry, buildLogItem } from "@/test/support/log-builders";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

const textArbitrary = fc.string({ unit: "grapheme", maxLength: 12 });

/** `undefined` is a value that the user has not set. */
const makeOptional = (arbitrary) =>
  fc.option(arbitrary, { nil: undefined, freq: 2 });

const fileArbitrary = fc.record({
  name: fc.constantFrom("Moon (SW 29).mp3", "Calle - Tango.mp3", "07.mp3"),
  tags: fc.record({
    title: textArbitrary,
    album: textArbitrary,
    genre: fc.constantFrom("", "Samba", "Pop"),
    rating: fc.nat(5),
    taggedTempo: fc.constantFrom(null, 29, 100),
  }),
  loudnessDb: makeOptional(fc.double({ min: -40, max: -1, noNaN: true })),
  danceId: makeOptional(fc.constantFrom(null, ...DANCE_IDS)),
  rating: makeOptional(fc.nat(5)),
  bpm: makeOptional(fc.integer({ min: 20, max: 300 })),
  gainCorrectionDb: makeOptional(fc.integer({ min: -6, max: 6 })),
  skipStartSec: makeOptional(fc.nat(120)),
  isInPlaylist: fc.boolean(),
  isBreakTrack: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  files: fc.array(fileArbitrary, { maxLength: 6 }),
  name: textArbitrary.map((text) => `A${text}`),
  style: fc.constantFrom(...DANCE_STYLES),
  settings: fc.record(
    { normalizeLoudness: fc.boolean() },
    { requiredKeys: [] },
  ),
  jiveBpm: fc.integer({ min: 168, max: 176 }),
});

/** Returns the track ids in the order of `files`. */
async function importFiles(context, files, getName = ({ name }) => name) {
  const { results } = await importAudioFiles(
    context,
    files.map((file, index) =>
      context.services.filePicker.createFile(
        getName(file),
        encodeFakeAudioFile({ ...file.tags, durationSec: 120 + index }),
      ),
    ),
  );
  return results.map(({ trackId }) => trackId);
}

async function editTrack(context, trackId, file) {
  const edits = {
    loudnessDb: (measuredLoudnessDb) =>
      updateTracks(context, [trackId], (track) => ({
        ...track,
        analysisStatus: "done",
        measuredLoudnessDb,
      })),
    danceId: (value) => assignDance(context, [trackId], value),
    rating: (value) => rateTracks(context, [trackId], value),
    bpm: (value) => setTempo(context, trackId, value, "tapped"),
    gainCorrectionDb: (value) => setGainCorrection(context, trackId, value),
    skipStartSec: (value) => setSkipStart(context, trackId, value),
  };
  for (const [field, applyEdit] of Object.entries(edits)) {
    if (file[field] !== undefined) {
      await applyEdit(file[field]);
    }
  }
}

async function createUsedDevice({ files, name, style, settings, jiveBpm }) {
  const context = await createTestContext();
  const { database, store } = context;
  const trackIds = await importFiles(context, files);
  for (const [index, trackId] of trackIds.entries()) {
    await editTrack(context, trackId, files[index]);
  }
  const selectIds = (flag) =>
    trackIds.filter((_id, index) => files[index][flag]);
  const playlistId = await createPlaylist(
    context,
    name,
    selectIds("isInPlaylist"),
  );
  const template = buildTemplate({
    name,
    style,
    breakTrackIds: selectIds("isBreakTrack"),
    sources: { playlists: [playlistId], albums: [name], genres: [] },
  });
  const items = trackIds.map((trackId) =>
    buildLogItem({ trackId, trackTitle: name }),
  );
  await database.runTransaction(async (transaction) => {
    await writeTemplates(store, transaction, [template]);
    await writeLogEntries(store, transaction, [buildLogEntry({ items })]);
    await writeSettings(store, transaction, settings);
    await writeTargetBpm(store, transaction, "latin-jive", jiveBpm);
  });
  return context;
}

/** Checks `assertion` with a used device, its backup and an empty device. */
function checkProperty(assertion) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const oldDevice = await createUsedDevice(scenario);
      await assertion({
        files: scenario.files,
        oldDevice,
        backupText: await encodeBackup(oldDevice),
        newDevice: await createTestContext(),
      });
    }),
    { seed: 1, numRuns: 60 },
  );
}

async function expectSameStoredData(actualDevice, expectedDevice) {
  expect(await readPortableData(await relaunchContext(actualDevice))).toEqual(
    await readPortableData(expectedDevice),
  );
}

it("gives the same data after a restore and then an import of renamed files", () =>
  checkProperty(async ({ files, oldDevice, backupText, newDevice }) => {
    await restoreFromText(newDevice, backupText);
    await importFiles(newDevice, files, () => "Renamed.mp3");

    await expectSameStoredData(newDevice, oldDevice);
  }));

it("gives the same data after an import of renamed files and then a restore", () =>
  checkProperty(async ({ files, oldDevice, backupText, newDevice }) => {
    await importFiles(newDevice, files, () => "Renamed.mp3");
    await restoreFromText(newDevice, backupText);

    await expectSameStoredData(newDevice, oldDevice);
  }));

it("gives the same data after an import of the same files and then a restore", () =>
  checkProperty(async ({ files, oldDevice, backupText, newDevice }) => {
    await importFiles(newDevice, files);
    await restoreFromText(newDevice, backupText);

    await expectSameStoredData(newDevice, oldDevice);
  }));

it("gives the same data in either order when the new names state a dance", () =>
  checkProperty(async ({ files, backupText, newDevice }) => {
    const otherDevice = await createTestContext();
    const getName = () => "Renamed (Jive 43).mp3";

    await restoreFromText(newDevice, backupText);
    await importFiles(newDevice, files, getName);
    await importFiles(otherDevice, files, getName);
    await restoreFromText(otherDevice, backupText);

    await expectSameStoredData(newDevice, otherDevice);
  }));

it("links each restored track to a file with its content", () =>
  checkProperty(async ({ files, backupText, newDevice }) => {
    await restoreFromText(newDevice, backupText);
    await importFiles(newDevice, files);

    for (const { fileUri, md5, sizeBytes } of newDevice.store.get(tracksAtom)) {
      expect(await newDevice.services.fileStore.computeDigest(fileUri)).toEqual(
        {
          md5,
          sizeBytes,
        },
      );
    }
  }));

it("changes nothing on the device that made the backup", () =>
  checkProperty(async ({ oldDevice, backupText }) => {
    expect(hasChanges(await restoreFromText(oldDevice, backupText))).toBe(
      false,
    );
  }));

it("changes nothing in a second restore onto a device with other edits", () =>
  checkProperty(async ({ files, backupText, newDevice }) => {
    const trackIds = await importFiles(newDevice, files);
    for (const [index, trackId] of trackIds.entries()) {
      await editTrack(newDevice, trackId, files.at(index - 1));
    }
    await restoreFromText(newDevice, backupText);

    expect(hasChanges(await restoreFromText(newDevice, backupText))).toBe(
      false,
    );
  }));

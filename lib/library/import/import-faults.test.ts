import * as fc from "fast-check";

import { STORAGE_FULL_MESSAGE } from "@/lib/errors";
import { importAudioFiles } from "@/lib/library/import/import-audio-files";
import { STORAGE_RESERVE_BYTES } from "@/lib/library/import/stage-file";
import { createTagReader } from "@/lib/library/import/tag-reader";
import { tracksAtom, tracksByIdAtom } from "@/lib/library/track-store";
import { readAudioFixture } from "@/test/support/audio-fixtures";
import { buildTrack } from "@/test/support/builders";
import { createAudioFiles } from "@/test/support/import-sources";
import {
  createTestContext,
  relaunchContext,
  type TestContext,
} from "@/test/support/test-context";

const FILE_COUNT = 3;

function importFiles(context: TestContext) {
  return importAudioFiles(
    context,
    createAudioFiles(context.services, FILE_COUNT),
  );
}

function expectNoOrphan({ services, store }: TestContext) {
  expect(store.get(tracksAtom).map(({ fileUri }) => fileUri)).toEqual(
    expect.arrayContaining([...services.fileStore.files.keys()]),
  );
}

function expectAllPlayable(
  { services, store }: TestContext,
  trackCount: number,
) {
  const playableTracks = store
    .get(tracksAtom)
    .filter(
      ({ fileUri, isMissing }) =>
        !isMissing && services.fileStore.files.has(fileUri),
    );
  expect(playableTracks).toHaveLength(trackCount);
  expect(services.fileStore.files.size).toBe(trackCount);
}

/** Replaces the `callNumber`th call of a method, and lets the others through. */
function replaceCall(
  target,
  methodName: string,
  callNumber: number,
  replacement,
) {
  const original = target[methodName].bind(target);
  let callCount = 0;
  target[methodName] = (...args: unknown[]) =>
    ++callCount === callNumber ? replacement() : original(...args);
}

const failWithFullDisk = () =>
  Promise.reject(new Error("ENOSPC: no space left on device"));

const STEPS = [
  ["copying", ({ services }) => services.fileStore, "writeBytes", 2],
  ["hashing", ({ services }) => services.fileStore, "computeDigest", 2],
  ["reading tags", ({ services }) => services.tagReader, "readTags", 2],
  ["inserting", ({ database }) => database, "runTransaction", 1],
  [
    "moving the first file",
    ({ services }) => services.fileStore,
    "moveFile",
    1,
  ],
  [
    "moving the last file",
    ({ services }) => services.fileStore,
    "moveFile",
    FILE_COUNT,
  ],
  ["publishing", ({ database }) => database, "runTransaction", 2],
] as const;

describe.each(STEPS)("while %s", (_step, getTarget, methodName, callNumber) => {
  const savedTrack = buildTrack({ rating: 5 });

  /** Suspends an import at the step permanently, then launches again. */
  async function killImport() {
    const context = await createTestContext({ tracks: [savedTrack] });
    await new Promise<void>((resolve) => {
      replaceCall(
        getTarget(context),
        methodName,
        callNumber,
        () => new Promise(() => resolve()),
      );
      void importFiles(context);
    });
    return relaunchContext(context);
  }

  it("a kill loses nothing that was saved", async () => {
    expect((await killImport()).store.get(tracksAtom)).toContainEqual(
      savedTrack,
    );
  });

  it("a kill leaves no file without a track", async () => {
    expectNoOrphan(await killImport());
  });

  it("a kill is repaired by importing again", async () => {
    const context = await killImport();

    await importFiles(context);

    expectAllPlayable(context, FILE_COUNT + 1);
  });

  it("a full disk is reported, and repaired by importing again", async () => {
    const context = await createTestContext();
    replaceCall(getTarget(context), methodName, callNumber, failWithFullDisk);

    expect((await importFiles(context)).failureMessage).toBe(
      STORAGE_FULL_MESSAGE,
    );
    await importFiles(context);

    expectAllPlayable(context, FILE_COUNT);
  });

  it("a full disk leaves the same tracks in memory and in the database", async () => {
    const context = await createTestContext();
    replaceCall(getTarget(context), methodName, callNumber, failWithFullDisk);

    await importFiles(context);

    const relaunchedContext = await relaunchContext(context);
    expect(context.store.get(tracksByIdAtom)).toEqual(
      relaunchedContext.store.get(tracksByIdAtom),
    );
  });
});

it("stops before the disk is full and keeps what is done", async () => {
  const context = await createTestContext();
  const [{ sizeBytes }] = createAudioFiles(context.services, 1);
  context.services.fileStore.capacityBytes =
    STORAGE_RESERVE_BYTES + 2 * sizeBytes;

  expect(await importFiles(context)).toMatchObject({
    remainingCount: 1,
    failureMessage: STORAGE_FULL_MESSAGE,
  });
  expectAllPlayable(await relaunchContext(context), 2);
});

it("gives every truncated, damaged or mislabeled file a result", async () => {
  const fixtureNames = [
    "waltz.mp3",
    "tango.m4a",
    "rumba.flac",
    "untagged.wav",
    "untagged.ogg",
    "untagged.wma",
  ];
  const damagedBytes = fc
    .record({
      bytes: fc.constantFrom(...fixtureNames).map(readAudioFixture),
      length: fc.oneof(fc.nat(600), fc.nat(80_000)),
      overwrites: fc.array(fc.tuple(fc.nat(600), fc.nat(255)), {
        maxLength: 8,
      }),
    })
    .map(({ bytes, length, overwrites }) => {
      overwrites.forEach(([position, value]) => (bytes[position] = value));
      return bytes.subarray(0, length);
    });
  const context = await createTestContext();
  const { fileStore, filePicker } = context.services;
  Object.assign(context.services, { tagReader: createTagReader(fileStore) });

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...fixtureNames),
      damagedBytes,
      async (name, bytes) => {
        const report = await importAudioFiles(context, [
          filePicker.createFile(name, bytes),
        ]);

        expect(report).toMatchObject({
          remainingCount: 0,
          failureMessage: null,
        });
        expect(report.results).toEqual([
          expect.not.objectContaining({ cause: "unreadable" }),
        ]);
        expectNoOrphan(context);
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});

import { SAMPLE_TRACKS } from "@/dev/sample-library/sample-tracks";
import { seedSamples } from "@/dev/sample-library/seed-samples";
import type { AppContext } from "@/lib/app-context";
import { createAppContext } from "@/lib/create-app-context";
import { DANCE_IDS, DEFAULT_DANCES } from "@/lib/dances/catalog";
import { createTagReader } from "@/lib/library/import/tag-reader";
import { tracksAtom } from "@/lib/library/track-store";
import { readLatestLogEntry } from "@/lib/log/log-store";
import {
  selectCandidateTracks,
  UNRESTRICTED_CRITERIA,
} from "@/lib/rounds/candidates";
import { libraryIndexAtom } from "@/lib/rounds/library-index";
import { templatesAtom } from "@/lib/rounds/template-store";
import { createFakeServices } from "@/test/fakes/fake-services";

let context: AppContext;

beforeAll(async () => {
  const services = createFakeServices();
  const { fileStore } = services;
  context = await createAppContext({
    ...services,
    tagReader: createTagReader(fileStore),
  });
  await seedSamples(context, (path, bytes) =>
    fileStore.writeBytes(path, bytes),
  );
});

it("imports every sample with its tags and its dance", () => {
  expect(context.store.get(tracksAtom)).toMatchObject(
    SAMPLE_TRACKS.map(({ tags, danceId }) => ({ ...tags, danceId })),
  );
});

it.each(DANCE_IDS)("has a choice of tracks for a 2:00 %s", (danceId) => {
  const tracks = selectCandidateTracks(
    context.store.get(libraryIndexAtom),
    { ...UNRESTRICTED_CRITERIA, includeOtherStyle: true },
    DEFAULT_DANCES[danceId],
  );

  expect(
    tracks.filter(({ durationSec }) => durationSec >= 120).length,
  ).toBeGreaterThanOrEqual(2);
});

it("marks the round of the latest log entry as used at that time", async () => {
  const entry = (await readLatestLogEntry(context))!;

  expect(context.store.get(templatesAtom)).toContainEqual(
    expect.objectContaining({
      name: entry.templateName,
      lastUsedAt: entry.startedAt,
    }),
  );
});

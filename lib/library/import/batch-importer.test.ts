import { importAudioFiles } from "@/lib/library/import/import-audio-files";
import { tracksByIdAtom } from "@/lib/library/track-store";
import { createAudioFiles } from "@/test/support/import-sources";
import { createTestContext } from "@/test/support/test-context";

/** Returns the size of the library at each publication. */
async function recordPublishedSizes(fileCount: number, msPerFile: number) {
  const context = await createTestContext();
  const { services, store } = context;
  const publishedSizes: number[] = [];
  let nowMs = 0;
  services.clock.getMonotonicMs = () => nowMs;
  store.sub(tracksByIdAtom, () =>
    publishedSizes.push(store.get(tracksByIdAtom).size),
  );
  await importAudioFiles(context, createAudioFiles(services, fileCount), {
    onProgress: () => (nowMs += msPerFile),
  });
  return publishedSizes;
}

it("copies each track's map entry a bounded number of times", async () => {
  const publishedSizes = await recordPublishedSizes(2000, 0);

  const copyCount = publishedSizes.reduce((sum, size) => sum + size);
  expect(copyCount / 2000).toBeLessThan(10);
});

it("saves slow files every three seconds", async () => {
  expect(await recordPublishedSizes(7, 1000)).toEqual([3, 6, 7]);
});

import { generateTracks } from "@/dev/generated-library/generate-tracks";
import { createSeededRandom } from "@/dev/seeded-random";
import { trackIndexAtom } from "@/lib/library/track-index";
import { tracksByIdAtom } from "@/lib/library/track-store";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

describe("loading a library of several pages", () => {
  const tracks = generateTracks(createSeededRandom(1), 1100);

  it("reads every field of every track", async () => {
    const context = await createTestContext({ tracks });

    const { store } = await relaunchContext(context);

    const loadedTracks = store.get(tracksByIdAtom);
    expect(tracks.map(({ id }) => loadedTracks.get(id))).toEqual(tracks);
  });

  it("builds the same index as adding the tracks at once", async () => {
    const context = await createTestContext({ tracks });

    const { store } = await relaunchContext(context);

    expect(store.get(trackIndexAtom)).toEqual(
      context.store.get(trackIndexAtom),
    );
  });
});

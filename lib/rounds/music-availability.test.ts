import * as fc from "fast-check";

import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { libraryStatusAtom } from "@/lib/library/track-store";
import { selectCandidateTracks } from "@/lib/rounds/candidates";
import { createLibraryIndex } from "@/lib/rounds/library-index";
import {
  assessMusic,
  dancesWithoutMusicAtom,
  findDancesWithoutMusic,
} from "@/lib/rounds/music-availability";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import { createTestContext } from "@/test/support/test-context";

const ALBUM_SOURCE = { playlists: [], albums: ["Gold"], genres: [] };

function assessRumba(tracks, criteria = {}) {
  const library = createLibraryIndex(
    tracks.map((track) => buildTrack({ danceId: "latin-rumba", ...track })),
    [],
  );
  const template = buildTemplate({ danceIds: ["latin-rumba"], ...criteria });
  return assessMusic(library, template, DEFAULT_DANCES)[0];
}

describe("assessMusic", () => {
  it("does not count missing files as music", () => {
    expect(assessRumba([{}, {}, { isMissing: true }])).toMatchObject({
      trackCount: 2,
      noMusicCause: null,
    });
  });

  it.each([
    ["No Rumba tracks yet", [], {}],
    [
      "12 Rumba tracks, all below 4 stars",
      Array(12).fill({ rating: 3 }),
      { minRating: 4 },
    ],
    ["1 Rumba track, unrated", [{}], { minRating: 1 }],
    ["1 Rumba track, shorter than 5 seconds", [{ durationSec: 2 }], {}],
    [
      "1 Rumba track, kept for the breaks",
      [{ id: "a" }],
      { breakTrackIds: ["a"] },
    ],
    [
      "2 Rumba tracks, all outside the chosen sources",
      [{}, {}],
      { sources: ALBUM_SOURCE },
    ],
    [
      "2 Rumba tracks, all without a known tempo",
      [{}, {}],
      { tempoTolerancePct: 3 },
    ],
    [
      "2 Rumba tracks, all outside the ±3% tempo filter",
      [{ bpm: 110 }, {}],
      { tempoTolerancePct: 3 },
    ],
    ["1 Rumba track, missing from this device", [{ isMissing: true }], {}],
    [
      "1 Rumba track in the chosen sources, below 4 stars",
      [{ album: "Gold" }, { rating: 5 }],
      { sources: ALBUM_SOURCE, minRating: 4 },
    ],
    [
      "1 Rumba track with at least 4 stars, missing from this device",
      [{}, { rating: 5, isMissing: true }],
      { minRating: 4 },
    ],
    [
      "No Waltz tracks, but 1 track in the other style",
      [{ danceId: "smooth-waltz" }],
      { danceIds: ["standard-waltz"] },
    ],
  ])("names the cause %j", (noMusicCause, tracks, criteria) => {
    expect(assessRumba(tracks, criteria)).toMatchObject({
      trackCount: 0,
      noMusicCause,
    });
  });
});

it("gives the editor and Home the same answer as playback", () => {
  const danceId = fc.constantFrom(
    "standard-waltz",
    "smooth-waltz",
    "latin-rumba",
  );
  const track = fc.record({
    danceId,
    album: fc.constantFrom("", "gold", "Silver"),
    rating: fc.nat(5),
    bpm: fc.option(fc.integer({ min: 80, max: 105 })),
    isMissing: fc.boolean(),
  });
  const criteria = fc.record({
    danceIds: fc.uniqueArray(danceId, { minLength: 1 }),
    includeOtherStyle: fc.boolean(),
    sources: fc.constantFrom(ALBUM_SOURCE, { ...ALBUM_SOURCE, albums: [] }),
    minRating: fc.nat(5),
    tempoTolerancePct: fc.option(fc.integer({ min: 1, max: 20 })),
  });
  fc.assert(
    fc.property(
      fc.array(track, { size: "medium" }),
      criteria,
      (tracks, overrides) => {
        const library = createLibraryIndex(tracks.map(buildTrack), []);
        const template = buildTemplate(overrides);
        const expectedCounts = template.danceIds.map(
          (id) =>
            selectCandidateTracks(library, template, DEFAULT_DANCES[id]).filter(
              ({ isMissing }) => !isMissing,
            ).length,
        );
        expect(
          assessMusic(library, template, DEFAULT_DANCES).map(
            ({ trackCount }) => trackCount,
          ),
        ).toEqual(expectedCounts);
        expect(
          findDancesWithoutMusic(library, template, DEFAULT_DANCES),
        ).toEqual(
          template.danceIds.filter((_, index) => expectedCounts[index] === 0),
        );
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});

it("warns of nothing while the library loads", async () => {
  const { store } = await createTestContext({ templates: [buildTemplate()] });
  store.set(libraryStatusAtom, { state: "loading" });
  expect(store.get(dancesWithoutMusicAtom).size).toBe(0);
});

import * as fc from "fast-check";

import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { selectCandidateTracks } from "@/lib/rounds/candidates";
import { createLibraryIndex } from "@/lib/rounds/library-index";
import { buildTemplate, buildTrack } from "@/test/support/builders";

const WALTZ = DEFAULT_DANCES["standard-waltz"];
const NO_SOURCES = { playlists: [], albums: [], genres: [] };

function selectIds(
  tracks,
  criteria = {},
  { dance = WALTZ, playlists = [] } = {},
) {
  const library = createLibraryIndex(tracks.map(buildTrack), playlists);
  return selectCandidateTracks(library, buildTemplate(criteria), dance).map(
    ({ id }) => id,
  );
}

describe("selectCandidateTracks", () => {
  it("takes only the tracks of the dance", () => {
    const tracks = [
      { id: "waltz" },
      { id: "smooth", danceId: "smooth-waltz" },
      { id: "tango", danceId: "standard-tango" },
      { id: "unassigned", danceId: null },
    ];
    expect(selectIds(tracks)).toEqual(["waltz"]);
  });

  it("adds the other style's tracks on request", () => {
    const tracks = [{ id: "waltz" }, { id: "smooth", danceId: "smooth-waltz" }];
    expect(selectIds(tracks, { includeOtherStyle: true })).toEqual([
      "waltz",
      "smooth",
    ]);
  });

  it("never shares Rumba between styles", () => {
    const tracks = [{ id: "latin", danceId: "latin-rumba" }];
    const dance = DEFAULT_DANCES["rhythm-rumba"];
    expect(selectIds(tracks, { includeOtherStyle: true }, { dance })).toEqual(
      [],
    );
  });

  it("takes the union of playlists, albums and genres", () => {
    const tracks = [
      { id: "listed" },
      { id: "album", album: "Blackpool" },
      { id: "genre", genre: "Ballroom" },
      { id: "other", album: "Ballroom", genre: "Blackpool" },
    ];
    const playlists = [
      { id: "p", name: "Best", trackIds: ["listed", "album"] },
    ];
    const sources = {
      playlists: ["p"],
      albums: ["Blackpool"],
      genres: ["Ballroom"],
    };
    expect(selectIds(tracks, { sources }, { playlists })).toEqual([
      "listed",
      "album",
      "genre",
    ]);
  });

  it("matches albums whatever their case, padding and Unicode form", () => {
    const tracks = [{ id: "a", album: " CAFE\u0301 " }];
    expect(
      selectIds(tracks, { sources: { ...NO_SOURCES, albums: ["Café"] } }),
    ).toEqual(["a"]);
  });

  it("does not widen to the whole library for a deleted playlist", () => {
    const sources = { ...NO_SOURCES, playlists: ["deleted"] };
    expect(selectIds([{ id: "a" }], { sources })).toEqual([]);
  });

  it("includes the minimum rating", () => {
    const tracks = [
      { id: "three", rating: 3 },
      { id: "four", rating: 4 },
    ];
    expect(selectIds(tracks, { minRating: 4 })).toEqual(["four"]);
  });

  it("passes a track without a tempo only while the tempo filter is off", () => {
    const tracks = [{ id: "a", bpm: null }];
    expect(selectIds(tracks, { tempoTolerancePct: null })).toEqual(["a"]);
    expect(selectIds(tracks, { tempoTolerancePct: 20 })).toEqual([]);
  });

  it("includes both tempo limits and nothing beyond them", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 200, max: 3000 }),
        fc.integer({ min: 1, max: 20 }),
        (targetTenths, tempoTolerancePct) => {
          const minThousandths = targetTenths * (100 - tempoTolerancePct);
          const maxThousandths = targetTenths * (100 + tempoTolerancePct);
          const tracks = [
            { id: "below", bpm: (minThousandths - 1) / 1000 },
            { id: "min", bpm: minThousandths / 1000 },
            { id: "max", bpm: maxThousandths / 1000 },
            { id: "above", bpm: (maxThousandths + 1) / 1000 },
          ];
          const dance = { ...WALTZ, targetBpm: targetTenths / 10 };
          expect(selectIds(tracks, { tempoTolerancePct }, { dance })).toEqual([
            "min",
            "max",
          ]);
        },
      ),
      { seed: 6, numRuns: 1000 },
    );
  });

  it("leaves out the template's break tracks", () => {
    expect(
      selectIds([{ id: "a" }, { id: "b" }], { breakTrackIds: ["a"] }),
    ).toEqual(["b"]);
  });

  it("leaves out tracks under 5 seconds", () => {
    const tracks = [
      { id: "short", durationSec: 4.9 },
      { id: "five", durationSec: 5 },
    ];
    expect(selectIds(tracks)).toEqual(["five"]);
  });

  it("keeps tracks marked missing, so that playback can find them again", () => {
    expect(selectIds([{ id: "a", isMissing: true }])).toEqual(["a"]);
  });
});

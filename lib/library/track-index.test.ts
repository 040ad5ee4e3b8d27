import * as fc from "fast-check";
import { createStore } from "jotai/vanilla";

import { trackIndexAtom } from "@/lib/library/track-index";
import { tracksByIdAtom } from "@/lib/library/track-store";
import { buildTrack } from "@/test/support/builders";

function indexTracks(store, tracks) {
  store.set(tracksByIdAtom, new Map(tracks.map((track) => [track.id, track])));
  return store.get(trackIndexAtom);
}

it("keeps its identity when an analysis result arrives", () => {
  const store = createStore();
  const track = buildTrack();
  const index = indexTracks(store, [track]);

  expect(indexTracks(store, [{ ...track, bpm: 88 }])).toBe(index);
});

it("equals a fresh index after any additions, changes and deletions", () => {
  const anyLibrary = fc
    .dictionary(fc.constantFrom(..."abcdefg"), fc.constantFrom(..."WXYZ"))
    .map((titlesById) =>
      Object.entries(titlesById).map(([id, title]) =>
        buildTrack({ id, title }),
      ),
    );
  fc.assert(
    fc.property(fc.array(anyLibrary), (libraries) => {
      const store = createStore();
      for (const tracks of libraries) {
        expect(indexTracks(store, tracks)).toEqual(
          indexTracks(createStore(), tracks),
        );
      }
    }),
    { seed: 7 },
  );
});

import { albumsAtom, genresAtom } from "@/lib/library/facets";
import { updateTracks } from "@/lib/library/track-store";
import { buildTrack } from "@/test/support/builders";
import { createTestContext } from "@/test/support/test-context";

it("counts albums trimmed and case-folded, in alphabetical order", async () => {
  const { store } = await createTestContext({
    tracks: ["Vol. 10", "Été ", "ÉTÉ", "Vol. 2", "", " "].map((album, index) =>
      buildTrack({ title: `Track ${index}`, album }),
    ),
  });

  expect(store.get(albumsAtom)).toEqual([
    { key: "été", name: "Été", trackCount: 2 },
    { key: "vol. 2", name: "Vol. 2", trackCount: 1 },
    { key: "vol. 10", name: "Vol. 10", trackCount: 1 },
  ]);
});

it("does not count genres again after a rating changes", async () => {
  const context = await createTestContext({
    tracks: [buildTrack({ id: "a", genre: "Latin" })],
  });
  const genres = context.store.get(genresAtom);

  await updateTracks(context, ["a"], (track) => ({ ...track, rating: 5 }));

  expect(context.store.get(genresAtom)).toBe(genres);
});

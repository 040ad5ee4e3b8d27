import { dancesAtom } from "@/lib/dances/dance-store";
import { playlistsAtom } from "@/lib/library/playlist-store";
import {
  tracksAtom,
  tracksByIdAtom,
  updateTracks,
} from "@/lib/library/track-store";
import { templatesAtom } from "@/lib/rounds/template-store";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

it("seeds the 19 dances on a fresh install", async () => {
  const { services, store } = await createTestContext();

  const storedIds = services.sqliteConnection
    .prepare("select id from dances order by rowid")
    .pluck()
    .all();

  expect(storedIds).toHaveLength(19);
  expect(storedIds).toEqual(Object.keys(store.get(dancesAtom)));
});

it("loads every field of a track after a relaunch", async () => {
  const track = buildTrack({
    title: `It's "1", 舞曲; --`,
    album: "2024",
    bpm: 88.5,
    needsDanceReview: true,
    editedFields: ["bpm", "rating"],
  });

  const { store } = await relaunchContext(
    await createTestContext({ tracks: [track] }),
  );

  expect(store.get(tracksAtom)).toEqual([track]);
});

it("loads a library of several pages", async () => {
  const tracks = Array.from({ length: 1001 }, () => buildTrack());

  const { store } = await relaunchContext(await createTestContext({ tracks }));

  expect(store.get(tracksAtom)).toHaveLength(1001);
});

it("loads a playlist in its order", async () => {
  const tracks = [buildTrack({ id: "a" }), buildTrack({ id: "b" })];
  const playlist = { id: "p", name: "Favorites", trackIds: ["b", "a"] };

  const { store } = await relaunchContext(
    await createTestContext({ tracks, playlists: [playlist] }),
  );

  expect(store.get(playlistsAtom)).toEqual([playlist]);
});

it("loads a template with its break tracks", async () => {
  const tracks = [buildTrack({ id: "a" })];
  const template = buildTemplate({ breakTrackIds: ["a"] });

  const { store } = await relaunchContext(
    await createTestContext({ tracks, templates: [template] }),
  );

  expect(store.get(templatesAtom)).toEqual([template]);
});

it("keeps both of two concurrent updates to a track", async () => {
  const context = await createTestContext({
    tracks: [buildTrack({ id: "a" })],
  });

  await Promise.all([
    updateTracks(context, ["a"], (track) => ({ ...track, rating: 4 })),
    updateTracks(context, ["a"], (track) => ({ ...track, bpm: 90 })),
  ]);

  const { store } = await relaunchContext(context);
  expect(store.get(tracksByIdAtom).get("a")).toMatchObject({
    rating: 4,
    bpm: 90,
  });
});

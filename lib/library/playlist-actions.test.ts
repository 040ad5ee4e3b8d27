import {
  addTracksToPlaylist,
  createPlaylist,
  deletePlaylist,
  removeTracksFromPlaylist,
  renamePlaylist,
} from "@/lib/library/playlist-actions";
import { playlistsAtom } from "@/lib/library/playlist-store";
import { templatesAtom } from "@/lib/rounds/template-store";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

const sources = { playlists: ["p"], albums: [], genres: [] };

function createPlaylistContext() {
  return createTestContext({
    tracks: ["a", "b", "c"].map((id) => buildTrack({ id })),
    playlists: [{ id: "p", name: "Show", trackIds: ["b"] }],
    templates: [buildTemplate({ sources })],
  });
}

async function readStoredPlaylists(context) {
  return (await relaunchContext(context)).store.get(playlistsAtom);
}

it("creates a playlist with a trimmed name and its tracks", async () => {
  const context = await createPlaylistContext();

  const id = await createPlaylist(context, " Finals ", ["c", "a"]);

  expect(await readStoredPlaylists(context)).toContainEqual({
    id,
    name: "Finals",
    trackIds: ["c", "a"],
  });
});

it.each([
  ["  ", "Give the playlist a name."],
  ["x".repeat(61), "Use at most 60 characters."],
  ["show ", "You already have a playlist with this name."],
])("refuses the name %j", async (name, message) => {
  const context = await createPlaylistContext();

  await expect(createPlaylist(context, name)).rejects.toThrow(message);
});

it("creates one playlist for two simultaneous requests", async () => {
  const context = await createTestContext();

  await Promise.allSettled([
    createPlaylist(context, "Finals"),
    createPlaylist(context, "Finals"),
  ]);

  expect(await readStoredPlaylists(context)).toHaveLength(1);
});

it("renames a playlist to another spelling of its name", async () => {
  const context = await createPlaylistContext();

  await renamePlaylist(context, "p", "SHOW");

  expect(await readStoredPlaylists(context)).toEqual([
    { id: "p", name: "SHOW", trackIds: ["b"] },
  ]);
});

it("adds each stored track once", async () => {
  const context = await createPlaylistContext();

  await addTracksToPlaylist(context, "p", ["a", "b", "a", "deleted"]);

  expect((await readStoredPlaylists(context))[0].trackIds).toEqual(["b", "a"]);
});

it("removes a track", async () => {
  const context = await createPlaylistContext();

  await removeTracksFromPlaylist(context, "p", ["b"]);

  expect((await readStoredPlaylists(context))[0].trackIds).toEqual([]);
});

it("keeps a deleted playlist among a template's sources", async () => {
  const context = await createPlaylistContext();

  await deletePlaylist(context, "p");

  const { store } = await relaunchContext(context);
  expect(store.get(playlistsAtom)).toEqual([]);
  expect(store.get(templatesAtom)[0].sources).toEqual(sources);
});

it("does not bring a deleted playlist back", async () => {
  const context = await createPlaylistContext();
  await deletePlaylist(context, "p");

  await expect(addTracksToPlaylist(context, "p", ["a"])).rejects.toThrow(
    "This playlist has been deleted.",
  );
});

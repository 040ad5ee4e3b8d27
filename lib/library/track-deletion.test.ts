import { playlistsAtom } from "@/lib/library/playlist-store";
import { deleteOrphanFiles, deleteTracks } from "@/lib/library/track-deletion";
import { tracksAtom } from "@/lib/library/track-store";
import { templatesAtom } from "@/lib/rounds/template-store";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

const ALL_IDS = ["a", "b", "c"];

function createLibraryContext() {
  return createTestContext({
    tracks: ALL_IDS.map((id) => buildTrack({ id })),
    playlists: [{ id: "p", name: "Show", trackIds: ALL_IDS }],
    templates: [buildTemplate({ breakTrackIds: ALL_IDS })],
  });
}

function expectOnlyTracks({ store }, expectedIds) {
  expect(store.get(tracksAtom).map(({ id }) => id)).toEqual(expectedIds);
  expect(store.get(playlistsAtom)[0].trackIds).toEqual(expectedIds);
  expect(store.get(templatesAtom)[0].breakTrackIds).toEqual(expectedIds);
}

function listFiles({ services }) {
  return Array.from(services.fileStore.files.keys());
}

/** Starts to delete "a" and "b", and stops for good at the given file. */
function killAtFile(context, killPath) {
  const { fileStore } = context.services;
  return new Promise((resolve) => {
    const spy = jest.spyOn(fileStore, "deleteFile");
    spy.mockImplementation(async (path) => {
      if (path === killPath) {
        spy.mockRestore();
        await new Promise(() => resolve(undefined));
      }
      fileStore.files.delete(path);
    });
    deleteTracks(context, ["a", "b"]);
  });
}

it("removes tracks from the library, playlists and break lists", async () => {
  const context = await createLibraryContext();

  await deleteTracks(context, ["a", "c"]);

  expectOnlyTracks(context, ["b"]);
  expectOnlyTracks(await relaunchContext(context), ["b"]);
});

it("deletes only the files of the deleted tracks", async () => {
  const context = await createLibraryContext();

  await deleteTracks(context, ["a", "c", "unknown"]);

  expect(listFiles(context)).toEqual(["music/b.mp3"]);
});

it("deletes nothing on the disk for a track that never had a file", async () => {
  const track = buildTrack({ id: "a", fileUri: "", isMissing: true });
  const context = await createTestContext({ tracks: [track] });
  const deleteFile = jest.spyOn(context.services.fileStore, "deleteFile");

  await deleteTracks(context, ["a"]);

  expect(deleteFile).not.toHaveBeenCalled();
});

it("keeps every track and file when the transaction fails", async () => {
  const context = await createLibraryContext();
  context.services.sqliteConnection.exec(`
    create trigger fail before delete on tracks when old.id = 'b'
    begin select raise(abort, 'disk I/O error'); end`);

  await expect(deleteTracks(context, ["a", "b"])).rejects.toThrow();

  const relaunchedContext = await relaunchContext(context);
  await deleteOrphanFiles(relaunchedContext);
  expectOnlyTracks(context, ALL_IDS);
  expectOnlyTracks(relaunchedContext, ALL_IDS);
  expect(listFiles(context)).toHaveLength(3);
});

it.each(["music/a.mp3", "music/b.mp3"])(
  "resumes after a kill at %s",
  async (killPath) => {
    const context = await createLibraryContext();
    await killAtFile(context, killPath);

    const relaunchedContext = await relaunchContext(context);
    await deleteOrphanFiles(relaunchedContext);

    expectOnlyTracks(relaunchedContext, ["c"]);
    expect(listFiles(context)).toEqual(["music/c.mp3"]);
  },
);

it("keeps an orphan file that an imported track uses again", async () => {
  const context = await createLibraryContext();
  await killAtFile(context, "music/a.mp3");

  await deleteOrphanFiles(
    await createTestContext(
      { tracks: [buildTrack({ id: "a" })] },
      context.services,
    ),
  );

  expect(listFiles(context)).toEqual(["music/a.mp3", "music/c.mp3"]);
});

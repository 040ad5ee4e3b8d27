import { ActionCancelledError } from "@/lib/errors";
import * as playlistActions from "@/lib/library/playlist-actions";
import { playlistsAtom } from "@/lib/library/playlist-store";
import { deleteTracks } from "@/lib/library/track-deletion";
import * as trackEdits from "@/lib/library/track-edits";
import { tracksAtom } from "@/lib/library/track-store";
import { cancelUnlockRequest } from "@/lib/lock/lock-guard";
import { buildTrack } from "@/test/support/builders";
import { enableLock } from "@/test/support/lock";
import { createTestContext } from "@/test/support/test-context";

const ACTIONS = { ...trackEdits, ...playlistActions, deleteTracks };

it.each([
  ["rateTracks", [["a"], 5]],
  ["assignDance", [["a"], "latin-jive"]],
  ["setTempo", ["a", 90, "manual"]],
  ["confirmTempo", ["a"]],
  ["setGainCorrection", ["a", 1]],
  ["setSkipStart", ["a", 1]],
  ["setSecondHighlight", ["a", 1]],
  ["deleteTracks", [["a"]]],
  ["createPlaylist", ["Finals"]],
  ["renamePlaylist", ["p", "Finals"]],
  ["addTracksToPlaylist", ["p", ["b"]]],
  ["setPlaylistTracks", ["p", ["b"]]],
  ["removeTracksFromPlaylist", ["p", ["a"]]],
  ["deletePlaylist", ["p"]],
])("refuses %s without the code", async (actionName, args) => {
  const tracks = [buildTrack({ id: "a" }), buildTrack({ id: "b" })];
  const playlists = [{ id: "p", name: "Show", trackIds: ["a"] }];
  const context = await createTestContext({ tracks, playlists });
  await enableLock(context, ["libraryEditing"]);

  const result = ACTIONS[actionName](context, ...args);
  cancelUnlockRequest(context.store);

  await expect(result).rejects.toThrow(ActionCancelledError);
  expect(context.store.get(tracksAtom)).toEqual(tracks);
  expect(context.store.get(playlistsAtom)).toEqual(playlists);
});

import { eq } from "drizzle-orm";
import type { ZodString } from "zod";

import type { AppContext, AppStore } from "@/lib/app-context";
import type { Transaction } from "@/lib/database/database";
import { playlistsTable } from "@/lib/database/schema";
import { UserFacingError } from "@/lib/errors";
import {
  playlistsAtom,
  playlistSchema,
  writePlaylists,
  type Playlist,
} from "@/lib/library/playlist-store";
import { ensureLibraryLoaded, tracksByIdAtom } from "@/lib/library/track-store";
import { requireUnlock } from "@/lib/lock/lock-guard";
import type { RoundTemplate } from "@/lib/rounds/template";
import { createNameKey } from "@/lib/text";

/** Accepts a name that no playlist other than `ownId` has, and trims it. */
export function createPlaylistNameSchema(
  playlists: readonly Playlist[],
  ownId?: string,
): ZodString {
  return playlistSchema.shape.name.refine(
    (name) =>
      playlists.every(
        (other) =>
          other.id === ownId ||
          createNameKey(other.name) !== createNameKey(name),
      ),
    "You already have a playlist with this name.",
  );
}

export function selectTemplatesUsingPlaylist(
  templates: readonly RoundTemplate[],
  playlistId: string,
): RoundTemplate[] {
  return templates.filter(({ sources }) =>
    sources.playlists.includes(playlistId),
  );
}

/** Returns the id of the new playlist. */
export async function createPlaylist(
  context: AppContext,
  name: string,
  trackIds: readonly string[] = [],
): Promise<string> {
  const { services, store } = context;
  const id = services.crypto.createUuid();
  await runPlaylistTransaction(context, (transaction) =>
    writePlaylists(store, transaction, [
      {
        id,
        name: validateName(store, id, name),
        trackIds: selectStoredTrackIds(store, trackIds),
      },
    ]),
  );
  return id;
}

export function renamePlaylist(
  context: AppContext,
  playlistId: string,
  name: string,
): Promise<void> {
  return updatePlaylist(context, playlistId, (playlist) => ({
    ...playlist,
    name: validateName(context.store, playlistId, name),
  }));
}

/** Appends the tracks that the playlist does not hold yet. */
export function addTracksToPlaylist(
  context: AppContext,
  playlistId: string,
  trackIds: readonly string[],
): Promise<void> {
  return updateTrackIds(context, playlistId, (ids) => ids.concat(trackIds));
}

export function setPlaylistTracks(
  context: AppContext,
  playlistId: string,
  trackIds: readonly string[],
): Promise<void> {
  return updateTrackIds(context, playlistId, () => trackIds);
}

export function removeTracksFromPlaylist(
  context: AppContext,
  playlistId: string,
  trackIds: readonly string[],
): Promise<void> {
  const removedIds = new Set(trackIds);
  return updateTrackIds(context, playlistId, (ids) =>
    ids.filter((id) => !removedIds.has(id)),
  );
}

/**
 * Templates keep the id among their sources, because a template without any
 * source would play the whole library.
 */
export function deletePlaylist(
  context: AppContext,
  playlistId: string,
): Promise<void> {
  return runPlaylistTransaction(context, async ({ orm, onCommit }) => {
    await orm.delete(playlistsTable).where(eq(playlistsTable.id, playlistId));
    onCommit(() =>
      context.store.set(playlistsAtom, (playlists) =>
        playlists.filter(({ id }) => id !== playlistId),
      ),
    );
  });
}

function updateTrackIds(
  context: AppContext,
  playlistId: string,
  update: (trackIds: readonly string[]) => readonly string[],
): Promise<void> {
  return updatePlaylist(context, playlistId, (playlist) => ({
    ...playlist,
    trackIds: selectStoredTrackIds(context.store, update(playlist.trackIds)),
  }));
}

function updatePlaylist(
  context: AppContext,
  playlistId: string,
  update: (playlist: Playlist) => Playlist,
): Promise<void> {
  const { store } = context;
  return runPlaylistTransaction(context, (transaction) => {
    const playlist = store
      .get(playlistsAtom)
      .find(({ id }) => id === playlistId);
    if (!playlist) {
      throw new UserFacingError("This playlist has been deleted.");
    }
    return writePlaylists(store, transaction, [update(playlist)]);
  });
}

async function runPlaylistTransaction(
  context: AppContext,
  task: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  await requireUnlock(context, "libraryEditing");
  await ensureLibraryLoaded(context);
  await context.database.runTransaction(task);
}

/** Returns the trimmed name. */
function validateName(
  store: AppStore,
  playlistId: string,
  name: string,
): string {
  const schema = createPlaylistNameSchema(store.get(playlistsAtom), playlistId);
  const result = schema.safeParse(name);
  if (!result.success) {
    throw new UserFacingError(result.error.issues[0]?.message);
  }
  return result.data;
}

/** Drops repeated ids and the ids of deleted tracks. */
function selectStoredTrackIds(
  store: AppStore,
  trackIds: readonly string[],
): string[] {
  const tracksById = store.get(tracksByIdAtom);
  return Array.from(new Set(trackIds)).filter((id) => tracksById.has(id));
}

import { atom } from "jotai/vanilla";
import { z } from "zod";

import type { AppContext, AppStore } from "@/lib/app-context";
import { upsertById } from "@/lib/arrays";
import type { Transaction } from "@/lib/database/database";
import { playlistsTable, playlistTracksTable } from "@/lib/database/schema";
import { replaceTrackIds, selectTrackIds } from "@/lib/database/track-lists";

const MAX_PLAYLIST_NAME_LENGTH = 60;

export const playlistSchema = z.object({
  id: z.string().min(1),
  name: z
    .string()
    .trim()
    .min(1, "Give the playlist a name.")
    .max(
      MAX_PLAYLIST_NAME_LENGTH,
      `Use at most ${MAX_PLAYLIST_NAME_LENGTH} characters.`,
    ),
  trackIds: z.array(z.string()),
});

export type Playlist = z.infer<typeof playlistSchema>;

export const playlistsAtom = atom<readonly Playlist[]>([]);

export async function loadPlaylists({
  database,
  store,
}: AppContext): Promise<void> {
  const playlists = await database.runQuery((orm) =>
    orm
      .select({
        id: playlistsTable.id,
        name: playlistsTable.name,
        trackIds: selectTrackIds(playlistTracksTable, playlistsTable),
      })
      .from(playlistsTable),
  );
  store.set(playlistsAtom, playlists);
}

/**
 * Inserts or replaces `playlists`, whose `trackIds` must be unique. Publishes
 * them together, since each publication checks every round's music again.
 */
export async function writePlaylists(
  store: AppStore,
  { orm, onCommit }: Transaction,
  playlists: readonly Playlist[],
): Promise<void> {
  for (const { id, name, trackIds } of playlists) {
    await orm
      .insert(playlistsTable)
      .values({ id, name })
      .onConflictDoUpdate({ target: playlistsTable.id, set: { name } });
    await replaceTrackIds(orm, playlistTracksTable, id, trackIds);
  }
  onCommit(() =>
    store.set(playlistsAtom, (stored) => upsertById(stored, playlists)),
  );
}

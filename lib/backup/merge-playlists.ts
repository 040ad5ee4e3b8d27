import type { Playlist } from "@/lib/library/playlist-store";
import { createNameKey } from "@/lib/text";

export type PlaylistMerge = {
  /** The playlists that are new or have gained tracks. */
  changedPlaylists: Playlist[];
  localIdsByBackupId: Map<string, string>;
};

/**
 * Matches playlists by id, or else by name. A match keeps its name and order,
 * and the backup's other tracks follow. Both lists hold local track ids.
 */
export function mergePlaylists(
  localPlaylists: readonly Playlist[],
  backupPlaylists: readonly Playlist[],
): PlaylistMerge {
  const localById = new Map(localPlaylists.map((item) => [item.id, item]));
  const localByName = new Map(
    localPlaylists.map((item) => [createNameKey(item.name), item]),
  );
  const changedById = new Map<string, Playlist>();
  const localIdsByBackupId = new Map<string, string>();
  for (const backup of backupPlaylists) {
    const match =
      localById.get(backup.id) ?? localByName.get(createNameKey(backup.name));
    if (!match) {
      changedById.set(backup.id, backup);
      continue;
    }
    localIdsByBackupId.set(backup.id, match.id);
    const local = changedById.get(match.id) ?? match;
    const trackIds = new Set([...local.trackIds, ...backup.trackIds]);
    if (trackIds.size > local.trackIds.length) {
      changedById.set(local.id, { ...local, trackIds: Array.from(trackIds) });
    }
  }
  return {
    changedPlaylists: Array.from(changedById.values()),
    localIdsByBackupId,
  };
}

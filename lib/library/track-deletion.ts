import { z } from "zod";

import type { AppContext, AppStore } from "@/lib/app-context";
import { isOneOf } from "@/lib/database/bulk";
import type { Orm } from "@/lib/database/database";
import { readProperty, writeProperty } from "@/lib/database/properties";
import { tracksTable } from "@/lib/database/schema";
import { playlistsAtom } from "@/lib/library/playlist-store";
import {
  ensureLibraryLoaded,
  tracksAtom,
  tracksByIdAtom,
} from "@/lib/library/track-store";
import { requireUnlock } from "@/lib/lock/lock-guard";
import { templatesAtom } from "@/lib/rounds/template-store";
import { MUSIC_DIRECTORY } from "@/lib/storage-paths";
import { createTimeSlicer } from "@/lib/time-slice";

/** The files of deleted tracks that may still be on the disk. */
const ORPHAN_PATHS_KEY = "orphanPaths";

const orphanPathsSchema = z.array(z.string()).default([]);

/**
 * Deletes the rows first and the files second, so that an interruption never
 * leaves a track without its file. The paths are recorded with the rows'
 * deletion, so that `deleteOrphanFiles` can resume.
 */
export async function deleteTracks(
  context: AppContext,
  trackIds: readonly string[],
): Promise<void> {
  const { database, store } = context;
  await requireUnlock(context, "libraryEditing");
  await ensureLibraryLoaded(context);
  await database.runTransaction(async ({ orm, onCommit }) => {
    const tracksById = store.get(tracksByIdAtom);
    const paths = trackIds
      .map((trackId) => tracksById.get(trackId)?.fileUri ?? "")
      .filter((path) => path.startsWith(`${MUSIC_DIRECTORY}/`));
    const orphanPaths = (await readOrphanPaths(orm)).concat(paths);
    await writeProperty(orm, ORPHAN_PATHS_KEY, orphanPaths);
    // Foreign keys cascade to the playlists and break lists.
    await orm.delete(tracksTable).where(isOneOf(tracksTable.id, trackIds));
    onCommit(() => publishDeletion(store, new Set(trackIds)));
  });
  await deleteOrphanFiles(context);
}

/** Deletes the files that an interrupted `deleteTracks` left behind. */
export async function deleteOrphanFiles(context: AppContext): Promise<void> {
  const { database, services, store } = context;
  const orphanPaths = new Set(await database.runQuery(readOrphanPaths));
  if (orphanPaths.size === 0) {
    return;
  }
  await ensureLibraryLoaded(context);
  // A concurrent import can link a deleted track again, at its former path.
  const usedPaths = new Set(
    store.get(tracksAtom).map(({ fileUri }) => fileUri),
  );
  const yieldIfSliceExpired = createTimeSlicer(services.clock);
  for (const path of orphanPaths) {
    if (!usedPaths.has(path)) {
      await services.fileStore.deleteFile(path);
      await yieldIfSliceExpired();
    }
  }
  await database.runTransaction(async ({ orm }) => {
    const storedPaths = await readOrphanPaths(orm);
    const remainingPaths = storedPaths.filter((path) => !orphanPaths.has(path));
    await writeProperty(orm, ORPHAN_PATHS_KEY, remainingPaths);
  });
}

async function readOrphanPaths(orm: Orm): Promise<string[]> {
  return orphanPathsSchema.parse(await readProperty(orm, ORPHAN_PATHS_KEY));
}

function publishDeletion(store: AppStore, deletedIds: Set<string>): void {
  function removeDeletedIds(trackIds: readonly string[]): string[] {
    return trackIds.filter((trackId) => !deletedIds.has(trackId));
  }
  store.set(playlistsAtom, (playlists) =>
    playlists.map((playlist) => ({
      ...playlist,
      trackIds: removeDeletedIds(playlist.trackIds),
    })),
  );
  store.set(templatesAtom, (templates) =>
    templates.map((template) => ({
      ...template,
      breakTrackIds: removeDeletedIds(template.breakTrackIds),
    })),
  );
  const tracksById = new Map(store.get(tracksByIdAtom));
  deletedIds.forEach((trackId) => tracksById.delete(trackId));
  store.set(tracksByIdAtom, tracksById);
}

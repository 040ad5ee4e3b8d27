import type { AppContext, AppStore } from "@/lib/app-context";
import { mergeTrack } from "@/lib/backup/merge-track";
import { upsertRows } from "@/lib/database/bulk";
import { tracksTable } from "@/lib/database/schema";
import { getInitialAnalysisStatus } from "@/lib/library/import/create-track";
import type { StagedFile } from "@/lib/library/import/stage-file";
import type { Track } from "@/lib/library/track";
import {
  publishTracks,
  tracksByIdAtom,
  writeTracks,
} from "@/lib/library/track-store";

/**
 * Merges a relinked track like a restore does, so that its edits stay and the
 * order of an import and a restore does not matter.
 */
function linkTrack(
  store: AppStore,
  { track, targetPath }: StagedFile,
  isMissing: boolean,
): Track {
  const storedTrack = store.get(tracksByIdAtom).get(track.id);
  const mergedTrack = storedTrack ? mergeTrack(track, storedTrack) : track;
  return {
    ...mergedTrack,
    fileUri: targetPath,
    isMissing,
    analysisStatus:
      mergedTrack.analysisStatus === "done"
        ? "done"
        : getInitialAnalysisStatus(mergedTrack.durationSec),
  };
}

/**
 * Saves the rows as missing, moves the files, then publishes the tracks. If the
 * app is killed in between, no file lacks its row, and importing again links
 * the missing tracks.
 */
export async function saveBatch(
  { database, services, store }: AppContext,
  stagedFiles: readonly StagedFile[],
): Promise<void> {
  const linkTracks = (isMissing: boolean): Track[] =>
    stagedFiles.map((stagedFile) => linkTrack(store, stagedFile, isMissing));
  let hasStoredRows = false;
  try {
    await database.runTransaction(({ orm }) =>
      upsertRows(orm, tracksTable, linkTracks(true)),
    );
    hasStoredRows = true;
    for (const { temporaryPath, targetPath } of stagedFiles) {
      await services.fileStore.moveFile(temporaryPath, targetPath);
    }
    await database.runTransaction((transaction) =>
      writeTracks(store, transaction, linkTracks(false)),
    );
  } catch (error) {
    if (hasStoredRows) {
      // A restore finds tracks in memory, which must hold every stored row.
      publishTracks(store, linkTracks(true));
    }
    for (const { temporaryPath } of stagedFiles) {
      await services.fileStore.deleteFile(temporaryPath);
    }
    throw error;
  }
}

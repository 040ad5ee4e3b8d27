import type { AppContext, AppStore } from "@/lib/app-context";
import { upsertRows } from "@/lib/database/bulk";
import { tracksTable } from "@/lib/database/schema";
import { getInitialAnalysisStatus } from "@/lib/library/import/create-track";
import type { StagedFile } from "@/lib/library/import/stage-file";
import type { Track } from "@/lib/library/track";
import { tracksByIdAtom, writeTracks } from "@/lib/library/track-store";

/** Starts from the latest version, since a relinked track may have new edits. */
function linkTrack(
  store: AppStore,
  { track, targetPath }: StagedFile,
  isMissing: boolean,
): Track {
  const latestTrack = store.get(tracksByIdAtom).get(track.id) ?? track;
  return {
    ...latestTrack,
    fileUri: targetPath,
    isMissing,
    analysisStatus:
      latestTrack.analysisStatus === "done"
        ? "done"
        : getInitialAnalysisStatus(latestTrack.durationSec),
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
  try {
    await database.runTransaction(({ orm }) =>
      upsertRows(orm, tracksTable, linkTracks(true)),
    );
    for (const { temporaryPath, targetPath } of stagedFiles) {
      await services.fileStore.moveFile(temporaryPath, targetPath);
    }
    await database.runTransaction((transaction) =>
      writeTracks(store, transaction, linkTracks(false)),
    );
  } catch (error) {
    for (const { temporaryPath } of stagedFiles) {
      await services.fileStore.deleteFile(temporaryPath);
    }
    throw error;
  }
}

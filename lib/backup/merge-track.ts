import type { BackupTrack } from "@/lib/backup/backup-format";
import type { EditableField, Track } from "@/lib/library/track";
import { MUSIC_DIRECTORY } from "@/lib/storage-paths";

/**
 * Returns the track for audio that this device does not hold. `id` must be
 * created on this device, since it becomes part of a path.
 */
export function createMissingTrack(backup: BackupTrack, id: string): Track {
  return {
    ...backup,
    id,
    fileUri: `${MUSIC_DIRECTORY}/${id}`,
    isMissing: true,
    analysisStatus: getRestoredAnalysisStatus(backup),
  };
}

/**
 * Merges two records of the same audio file. For each value, an edit on this
 * device wins, then an edit in the backup, then the backup's automatic value.
 * The last rule makes the result independent of whether the file was imported
 * before or after the restore.
 */
export function mergeTrack(local: Track, backupTrack: BackupTrack): Track {
  const backup = createMissingTrack(backupTrack, local.id);

  function selectSource(field: EditableField, uneditedSource: Track): Track {
    if (local.editedFields.includes(field)) {
      return local;
    }
    return backup.editedFields.includes(field) ? backup : uneditedSource;
  }

  const danceSource = selectSource("danceId", backup.danceId ? backup : local);
  // The automatic tempo, the default skip and the analysis depend on the dance.
  const derivedSource =
    local.danceId === backup.danceId
      ? selectMoreComplete(local, backup)
      : danceSource;
  const tempoSource = selectSource("bpm", derivedSource);
  return {
    ...backup,
    fileUri: local.fileUri,
    isMissing: local.isMissing,
    danceId: danceSource.danceId,
    needsDanceReview: danceSource.needsDanceReview,
    bpm: tempoSource.bpm,
    bpmSource: tempoSource.bpmSource,
    rating: selectSource("rating", backup).rating,
    gainCorrectionDb: selectSource("gainCorrectionDb", backup).gainCorrectionDb,
    skipStartSec: selectSource("skipStartSec", derivedSource).skipStartSec,
    secondHighlightSec: selectSource("secondHighlightSec", backup)
      .secondHighlightSec,
    editedFields: Array.from(
      new Set([...local.editedFields, ...backup.editedFields]),
    ),
    analysisStatus: derivedSource.analysisStatus,
    measuredLoudnessDb: derivedSource.measuredLoudnessDb,
    leadingSilenceSec: derivedSource.leadingSilenceSec,
  };
}

/** Returns `backup` unless `local` has an analysis or a tempo that it lacks. */
function selectMoreComplete(local: Track, backup: Track): Track {
  const lacksAnalysis =
    local.analysisStatus !== "pending" && backup.analysisStatus === "pending";
  const lacksTempo = local.bpm !== null && backup.bpm === null;
  return lacksAnalysis || lacksTempo ? local : backup;
}

/** An analysis that failed or was interrupted elsewhere may succeed here. */
function getRestoredAnalysisStatus({
  analysisStatus,
}: BackupTrack): Track["analysisStatus"] {
  const isUnfinished =
    analysisStatus === "running" || analysisStatus === "failed";
  return isUnfinished ? "pending" : analysisStatus;
}

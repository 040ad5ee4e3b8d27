import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import type { FileResult } from "@/lib/library/import/batch-importer";
import { REJECTION_MESSAGES } from "@/lib/library/import/rejection";
import type { Track } from "@/lib/library/track";

/** One line of output. A duplicate has the values of the track it repeats. */
export type FileDescription = Record<string, string | number | null>;

export function describeFile(
  result: FileResult,
  tracksById: ReadonlyMap<string, Track>,
): FileDescription {
  const isRejected = result.status === "rejected";
  const track = isRejected ? undefined : tracksById.get(result.trackId);
  return {
    // `sourcePath` starts with the name of the inspected directory.
    relativePath: result.sourcePath.slice(result.sourcePath.indexOf("/") + 1),
    importStatus: result.status,
    rejectionReason: isRejected ? REJECTION_MESSAGES[result.cause] : null,
    title: track?.title ?? null,
    artist: track?.artist ?? null,
    album: track?.album ?? null,
    genre: track?.genre ?? null,
    durationSec: track?.durationSec ?? null,
    danceId: track?.danceId ?? null,
    danceName: track?.danceId ? DEFAULT_DANCES[track.danceId].name : null,
    bpm: track?.bpm ?? null,
    bpmSource: track?.bpmSource ?? null,
    rating: track?.rating ?? null,
    measuredLoudnessDb: track?.measuredLoudnessDb ?? null,
  };
}

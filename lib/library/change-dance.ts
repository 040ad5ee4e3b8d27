import type { Dance } from "@/lib/dances/catalog";
import { deriveTempo } from "@/lib/dances/recognition/derive-tempo";
import { getDefaultSkipStartSec, type Track } from "@/lib/library/track";

/** Sets the dance and the values that follow from it, unless the user set them. */
export function changeDance(track: Track, dance: Dance | null): Track {
  const danceId = dance?.id ?? null;
  const changedTrack = { ...track, danceId };
  if (!track.editedFields.includes("skipStartSec")) {
    changedTrack.skipStartSec = getDefaultSkipStartSec(danceId);
  }
  return track.editedFields.includes("bpm")
    ? changedTrack
    : rederiveTempo(changedTrack, dance);
}

function rederiveTempo(track: Track, dance: Dance | null): Track {
  const bpm = deriveTempo(track, dance);
  // The analysis is not repeated on a file that it failed on or skipped.
  const needsDetection =
    bpm === null && dance !== null && track.analysisStatus === "done";
  return {
    ...track,
    bpm,
    bpmSource: bpm === null ? "none" : "tag",
    analysisStatus: needsDetection ? "pending" : track.analysisStatus,
  };
}

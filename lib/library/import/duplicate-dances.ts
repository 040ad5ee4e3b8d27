import type { AppContext } from "@/lib/app-context";
import type { DancesById } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { recognizeDance } from "@/lib/dances/recognition/recognize-dance";
import { changeDance } from "@/lib/library/change-dance";
import type { FileResult } from "@/lib/library/import/batch-importer";
import type { Track } from "@/lib/library/track";
import { tracksByIdAtom, updateTracks } from "@/lib/library/track-store";

/** Returns `track` itself unless `sourcePath` gives it the dance that it lacks. */
function adoptDance(
  track: Track,
  sourcePath: string,
  dances: DancesById,
): Track {
  if (track.danceId !== null || track.editedFields.includes("danceId")) {
    return track;
  }
  const renamedTrack = { ...track, sourcePath };
  const { danceId, needsDanceReview } = recognizeDance(renamedTrack);
  return danceId === null
    ? track
    : { ...changeDance(renamedTrack, dances[danceId]), needsDanceReview };
}

/** A file in both "Favorites" and "Waltz" is a Waltz, whichever came first. */
export async function adoptDancesFromDuplicates(
  context: AppContext,
  results: readonly FileResult[],
): Promise<void> {
  const dances = context.store.get(dancesAtom);
  const tracksById = context.store.get(tracksByIdAtom);
  const sourcePathsByTrackId = new Map<string, string>();
  for (const result of results) {
    const track =
      result.status === "duplicate" && tracksById.get(result.trackId);
    if (track && adoptDance(track, result.sourcePath, dances) !== track) {
      sourcePathsByTrackId.set(track.id, result.sourcePath);
    }
  }
  if (sourcePathsByTrackId.size > 0) {
    await updateTracks(context, [...sourcePathsByTrackId.keys()], (track) =>
      adoptDance(
        track,
        sourcePathsByTrackId.get(track.id) ?? track.sourcePath,
        dances,
      ),
    );
  }
}

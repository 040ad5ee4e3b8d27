import type { AppContext } from "@/lib/app-context";
import type { Track } from "@/lib/library/track";
import { tracksByIdAtom, updateTracks } from "@/lib/library/track-store";
import { showError } from "@/lib/messages";

/** Stores `isMissing` in the background, for the tracks where it differs. */
export function setTracksMissing(
  context: AppContext,
  trackIds: readonly string[],
  isMissing: boolean,
): void {
  const tracksById = context.store.get(tracksByIdAtom);
  const changedIds = trackIds.filter(
    (trackId) => tracksById.get(trackId)?.isMissing === !isMissing,
  );
  if (changedIds.length > 0) {
    updateTracks(context, changedIds, (track) => ({
      ...track,
      isMissing,
    })).catch((error) => showError(context.store, error));
  }
}

export async function findAbsentTrackIds(
  { services }: AppContext,
  tracks: readonly Track[],
): Promise<string[]> {
  const hasFiles = await Promise.all(
    tracks.map(({ fileUri }) => services.fileStore.hasFile(fileUri)),
  );
  return tracks.filter((_, index) => !hasFiles[index]).map(({ id }) => id);
}

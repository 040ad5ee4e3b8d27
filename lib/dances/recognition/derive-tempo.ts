import type { Dance } from "@/lib/dances/catalog";
import {
  findTempoMarkers,
  MIN_NAME_TEMPO_IN_BEATS,
  selectStatedBpm,
  type TempoMarker,
} from "@/lib/dances/recognition/stated-tempo";
import { parseFields } from "@/lib/dances/recognition/terms";
import { isValidBpm, MAX_BPM } from "@/lib/dances/tempo";
import { getFileStem } from "@/lib/file-name";
import type { Track } from "@/lib/library/track";
import { roundToDecimals } from "@/lib/math";

export type TempoEvidence = Pick<Track, "sourcePath" | "title" | "taggedTempo">;

/** Without a dance the meter is unknown, so bars in a name cannot be used. */
function selectBpmWithoutDance(
  markers: TempoMarker[],
  taggedTempo: number | null,
): number | null {
  const markerInBeats = markers.find(
    ({ value, hasUnit }) =>
      hasUnit && value >= MIN_NAME_TEMPO_IN_BEATS && value <= MAX_BPM,
  );
  return markerInBeats?.value ?? taggedTempo;
}

/**
 * Returns the beats per minute that the file name, title or BPM tag of `track`
 * states for `dance`, or `null` when none of them fits.
 */
export function deriveTempo(
  { sourcePath, title, taggedTempo }: TempoEvidence,
  dance: Dance | null,
): number | null {
  const markers = [getFileStem(sourcePath), title].flatMap((name) =>
    findTempoMarkers(parseFields(name)),
  );
  const bpm = dance
    ? selectStatedBpm(markers, taggedTempo, dance)
    : selectBpmWithoutDance(markers, taggedTempo);
  return bpm !== null && isValidBpm(bpm) ? roundToDecimals(bpm, 2) : null;
}

import { PASO_DOBLE_ID, type DancesById } from "@/lib/dances/catalog";
import { convertToBarsPerMinute } from "@/lib/dances/tempo";
import type { Track } from "@/lib/library/track";
import { getTrustedBpm } from "@/lib/playback/rate";

/** Competition arrangements follow the phrasing of "España cañí". */
const SECOND_HIGHLIGHT_BAR = 79;

/** Returns the user's mark or else an estimate, as a position in the file. */
export function computeSecondHighlightSec(
  track: Track,
  dances: DancesById,
): number {
  if (track.secondHighlightSec !== null) {
    return track.secondHighlightSec;
  }
  const dance = dances[PASO_DOBLE_ID];
  const bpm = getTrustedBpm(track, dances) ?? dance.targetBpm;
  const barSec = 60 / convertToBarsPerMinute(bpm, dance);
  return track.leadingSilenceSec + SECOND_HIGHLIGHT_BAR * barSec;
}

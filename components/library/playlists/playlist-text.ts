import { formatApproximateDuration, formatCount } from "@/lib/format";
import type { Track } from "@/lib/library/track";

/** Returns text such as "13 tracks · 28 min". */
export function formatPlaylistTotals(tracks: readonly Track[]): string {
  if (tracks.length === 0) {
    return "No tracks yet";
  }
  const durationSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);
  return `${formatCount(tracks.length, "track")} · ${formatApproximateDuration(durationSec)}`;
}

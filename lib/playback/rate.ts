import type { DanceId, DancesById } from "@/lib/dances/catalog";
import { needsTempoReview, type Track } from "@/lib/library/track";
import { clamp } from "@/lib/math";

const MIN_AUTO_RATE = 0.92;
const MAX_AUTO_RATE = 1.08;
const MIN_MANUAL_RATE = 0.75;
const MAX_MANUAL_RATE = 1.25;
export const RATE_STEP = 0.01;

/** Returns `null` for a tempo that is unknown or awaits the user's review. */
export function getTrustedBpm(track: Track, dances: DancesById): number | null {
  return needsTempoReview(track, dances) ? null : track.bpm;
}

/** Returns the rate that brings `track` closest to the tempo of `danceId`. */
export function computeAutoRate(
  track: Track,
  danceId: DanceId,
  dances: DancesById,
): number {
  const bpm = getTrustedBpm(track, dances);
  return bpm === null
    ? 1
    : clamp(dances[danceId].targetBpm / bpm, MIN_AUTO_RATE, MAX_AUTO_RATE);
}

export function clampManualRate(rate: number): number {
  return clamp(rate, MIN_MANUAL_RATE, MAX_MANUAL_RATE);
}

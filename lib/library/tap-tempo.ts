import { MAX_BPM } from "@/lib/dances/tempo";
import { roundToDecimals } from "@/lib/math";

export const MIN_TAP_COUNT = 4;

const RESTART_GAP_MS = 2500;
/** The largest relative distance of an interval from the median interval. */
const MAX_INTERVAL_DEVIATION = 0.25;

/** Appends a touch-down time, or starts a new series after a long gap. */
export function appendTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): number[] {
  const lastTimeMs = tapTimesMs.at(-1) ?? timeMs;
  return timeMs - lastTimeMs > RESTART_GAP_MS
    ? [timeMs]
    : [...tapTimesMs, timeMs];
}

/**
 * Returns the tempo of the mean interval, leaving out the intervals of missed,
 * doubled and mistimed taps. Returns `null` for too few or too fast taps.
 */
export function computeTappedBpm(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < MIN_TAP_COUNT) {
    return null;
  }
  const intervalsMs = tapTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - (tapTimesMs[index] ?? timeMs))
    .sort((first, second) => first - second);
  const medianMs = intervalsMs[Math.floor(intervalsMs.length / 2)] ?? 0;
  const steadyIntervalsMs = intervalsMs.filter(
    (intervalMs) =>
      Math.abs(intervalMs - medianMs) <= medianMs * MAX_INTERVAL_DEVIATION,
  );
  const totalMs = steadyIntervalsMs.reduce((sum, value) => sum + value, 0);
  const bpm = roundToDecimals((60_000 * steadyIntervalsMs.length) / totalMs, 1);
  return bpm <= MAX_BPM ? bpm : null;
}

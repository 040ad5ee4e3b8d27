import type { Track } from "@/lib/library/track";
import { clamp } from "@/lib/math";

const TARGET_LOUDNESS_DB = -14;
const MAX_GAIN_DB = 12;
export const MAX_HEADROOM_DB = 6;

type TrackLevel = Pick<Track, "measuredLoudnessDb" | "gainCorrectionDb">;

export function computeGainDb(
  { measuredLoudnessDb, gainCorrectionDb }: TrackLevel,
  normalizeLoudness: boolean,
): number {
  const normalizationDb =
    normalizeLoudness && measuredLoudnessDb !== null
      ? TARGET_LOUDNESS_DB - measuredLoudnessDb
      : 0;
  return clamp(normalizationDb + gainCorrectionDb, -MAX_GAIN_DB, MAX_GAIN_DB);
}

/**
 * Players cannot amplify, so every track is attenuated by the largest positive
 * gain among `tracks`, up to `MAX_HEADROOM_DB`.
 */
export function computeHeadroomDb(
  tracks: readonly TrackLevel[],
  normalizeLoudness: boolean,
): number {
  const maxGainDb = tracks.reduce(
    (maxDb, track) => Math.max(maxDb, computeGainDb(track, normalizeLoudness)),
    0,
  );
  return Math.min(maxGainDb, MAX_HEADROOM_DB);
}

/** Returns the player's amplitude factor, from 0 to 1. */
export function computeVolume(gainDb: number, headroomDb: number): number {
  return Math.min(1, 10 ** ((gainDb - headroomDb) / 20));
}

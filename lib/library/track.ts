import { z } from "zod";

import {
  DANCE_IDS,
  PASO_DOBLE_ID,
  type DanceId,
  type DancesById,
} from "@/lib/dances/catalog";
import { computeTempoDeviation, MAX_BPM, MIN_BPM } from "@/lib/dances/tempo";

export const MAX_RATING = 5;
export const MAX_GAIN_CORRECTION_DB = 6;
export const MAX_SKIP_START_SEC = 120;
/** The decoder holds a whole track in memory: 80 MB at this duration. */
export const MAX_ANALYZED_DURATION_SEC = 15 * 60;

const DEFAULT_SKIP_START_SEC = 8;
export const MAX_UNREVIEWED_TEMPO_DEVIATION = 0.08;

const EDITABLE_FIELDS = [
  "danceId",
  "bpm",
  "rating",
  "gainCorrectionDb",
  "skipStartSec",
  "secondHighlightSec",
] as const;

export type EditableField = (typeof EDITABLE_FIELDS)[number];

export const trackSchema = z.object({
  id: z.string().min(1),
  /** The app's copy of the file, relative to the document directory. */
  fileUri: z.string(),
  /** The original's name, after its directories in a directory import. */
  sourcePath: z.string(),
  /** With `md5`, identifies the content across imports and devices. */
  sizeBytes: z.int().nonnegative(),
  md5: z.string().min(1),
  isMissing: z.boolean(),
  importedAt: z.iso.datetime(),

  title: z.string(),
  artist: z.string(),
  album: z.string(),
  genre: z.string(),
  durationSec: z.number().nonnegative(),
  /** The BPM tag as written, kept to derive `bpm` again for another dance. */
  taggedTempo: z.number().nullable(),

  danceId: z.enum(DANCE_IDS).nullable(),
  /** The dance comes from a bare word in the title and is not confirmed. */
  needsDanceReview: z.boolean(),
  bpm: z.number().min(MIN_BPM).max(MAX_BPM).nullable(),
  bpmSource: z.enum(["none", "tag", "detected", "tapped", "manual"]),
  rating: z.int().min(0).max(MAX_RATING),
  gainCorrectionDb: z
    .number()
    .min(-MAX_GAIN_CORRECTION_DB)
    .max(MAX_GAIN_CORRECTION_DB),
  skipStartSec: z.number().min(0).max(MAX_SKIP_START_SEC),
  /** The user's mark for a Paso Doble, as a position in the file. */
  secondHighlightSec: z.number().nonnegative().nullable(),
  /** The fields the user set or confirmed. Nothing automatic overwrites them. */
  editedFields: z.array(z.enum(EDITABLE_FIELDS)),

  /** "running" at launch means that the analysis did not survive this file. */
  analysisStatus: z.enum(["pending", "running", "done", "failed", "skipped"]),
  measuredLoudnessDb: z.number().nullable(),
  leadingSilenceSec: z.number().nonnegative(),
});

export type Track = z.infer<typeof trackSchema>;

/** Paso Doble routines are set to the first bar, so its start is not skipped. */
export function getDefaultSkipStartSec(danceId: DanceId | null): number {
  return danceId === PASO_DOBLE_ID ? 0 : DEFAULT_SKIP_START_SEC;
}

/** An unconfirmed detected tempo far from the target is probably wrong. */
export function needsTempoReview(track: Track, dances: DancesById): boolean {
  if (
    track.bpmSource !== "detected" ||
    track.bpm === null ||
    track.danceId === null ||
    track.editedFields.includes("bpm")
  ) {
    return false;
  }
  const deviation = computeTempoDeviation(track.bpm, dances[track.danceId]);
  return Math.abs(deviation) > MAX_UNREVIEWED_TEMPO_DEVIATION;
}

/** Equal keys mean the same audio file, whatever its name or device. */
export function createContentKey({
  md5,
  sizeBytes,
}: Pick<Track, "md5" | "sizeBytes">): string {
  return `${md5}:${sizeBytes}`;
}

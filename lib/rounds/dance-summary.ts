/** The text of one dance in a template. */
import {
  DEFAULT_DANCES,
  findCounterpartId,
  STYLE_NAMES,
  type Dance,
  type DanceId,
  type DanceStyle,
} from "@/lib/dances/catalog";
import { convertToBarsPerMinute, type TempoUnit } from "@/lib/dances/tempo";
import { formatCount, formatDuration } from "@/lib/format";
import { computeTempoRange } from "@/lib/rounds/candidates";
import type { DanceMusic } from "@/lib/rounds/dance-music";
import type { DanceLength } from "@/lib/rounds/template";

/** Formats as "Waltz", or as "Smooth Waltz" in a round of another style. */
export function formatDanceNameInStyle(
  danceId: DanceId,
  templateStyle: DanceStyle,
): string {
  const { name, style } = DEFAULT_DANCES[danceId];
  const isAmbiguous =
    style !== templateStyle && findCounterpartId(danceId) !== null;
  return isAmbiguous ? `${STYLE_NAMES[style].short} ${name}` : name;
}

export function formatDanceLength(length: NonNullable<DanceLength>): string {
  switch (length) {
    case "secondHighlight":
      return "to the 2nd highlight";
    case "wholeSong":
      return "whole song";
    default:
      return formatDuration(length);
  }
}

/** `music` is `undefined` while the library has not loaded. */
export function describeDanceMusic(music: DanceMusic | undefined): string {
  if (music === undefined) {
    return "Not counted yet";
  }
  return music.noMusicCause ?? formatCount(music.trackCount, "track");
}

/** Formats the limits of the tempo filter as "95.0–105.0 BPM". */
export function formatTempoRange(
  dance: Dance,
  tolerancePct: number,
  unit: TempoUnit,
): string {
  const { min, max } = computeTempoRange(dance, tolerancePct);
  const limits = [min, max].map((bpm) =>
    (unit === "bars" ? convertToBarsPerMinute(bpm, dance) : bpm).toFixed(1),
  );
  return `${limits.join("–")} ${unit === "bars" ? "bars" : "BPM"}`;
}

/** The text of one dance in a template. */
import { DEFAULT_DANCES, findCounterpartId, STYLE_NAMES, type DanceId, type DanceStyle } from "@/lib/dances/catalog";
import { formatCount, formatDuration } from "@/lib/format";
import type { DanceMusic } from "@/lib/rounds/music-availability";
import type { DanceLength } from "@/lib/rounds/template";

/** Formats as "Waltz", or as "Smooth Waltz" in a round of another style. */
export function formatDanceNameInStyle(danceId: DanceId, templateStyle: DanceStyle): string {
  const { name, style } = DEFAULT_DANCES[danceId];
  const isAmbiguous = style !== templateStyle && findCounterpartId(danceId) !== null;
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
    return "Counting tracks…";
  }
  return music.noMusicCause ?? formatCount(music.trackCount, "track");
}

/** Converts music-metadata's tags into the values that a track stores. */
import {
  ratingToStars,
  type IAudioMetadata,
  type ICommonTagsResult,
} from "music-metadata";

import { MAX_RATING } from "@/lib/library/track";
import type { AudioTags } from "@/lib/services";

type Rating = NonNullable<ICommonTagsResult["rating"]>[number];

const MAX_TEXT_LENGTH = 300;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\ufeff]+/g;
/** TBPM, TBP, BPM, TXXX:BPM and their iTunes equivalents. */
const TEMPO_TAG_PATTERN = /(?:^|:)(?:T?BPM|TBP|tmpo)$/i;

function cleanText(text = ""): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(CONTROL_CHARACTER_PATTERN, " ")
    .trim();
}

/** Reads the native tag, because the common one drops the decimals of 29.5. */
function readTaggedTempo({ native }: IAudioMetadata): number | null {
  return (
    Object.values(native)
      .flat()
      .filter(({ id }) => TEMPO_TAG_PATTERN.test(id))
      .map(({ value }) => Number.parseFloat(String(value).replace(",", ".")))
      .find((tempo) => Number.isFinite(tempo) && tempo > 0) ?? null
  );
}

/**
 * An ID3 rating, which names its source, maps 0 to one star. Other formats
 * store a percentage in which 0 is unrated, or the stars themselves, which
 * music-metadata also divides by 100.
 */
function convertToStars({ source, rating }: Rating): number {
  if (rating === undefined || source !== undefined) {
    return ratingToStars(rating);
  }
  const percentage = Math.round(rating * 100);
  return percentage <= MAX_RATING
    ? percentage
    : Math.max(1, Math.round(rating * MAX_RATING));
}

export function readTagValues(
  metadata: IAudioMetadata,
): Omit<AudioTags, "format" | "durationSec"> {
  const { title, artist, album, genres, rating } = metadata.common;
  return {
    title: cleanText(title),
    artist: cleanText(artist),
    album: cleanText(album),
    genre: cleanText(genres?.join(", ")),
    rating: rating?.map(convertToStars).find((stars) => stars > 0) ?? 0,
    taggedTempo: readTaggedTempo(metadata),
  };
}

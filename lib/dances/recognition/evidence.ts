import { MUSIC_GENRES } from "@/lib/dances/recognition/aliases";
import { findMentions, type Mention } from "@/lib/dances/recognition/mentions";
import {
  parseFields,
  parseTerms,
  type Field,
} from "@/lib/dances/recognition/terms";
import { splitTokens } from "@/lib/dances/recognition/tokenize";
import { getFileStem } from "@/lib/file-name";
import type { Track } from "@/lib/library/track";

export type TrackDescription = Pick<
  Track,
  "sourcePath" | "title" | "artist" | "album" | "genre" | "taggedTempo"
>;

export type ParsedText = { fields: Field[]; mentions: Mention[] };

/** Everything about a track that can tell its dance. */
export type Evidence = {
  fileName: ParsedText;
  title: ParsedText;
  artist: ParsedText;
  album: ParsedText;
  genre: ParsedText;
  /** The nearest directory comes first. */
  directories: ParsedText[];
  taggedTempo: number | null;
};

function createTextKey(text: string): string {
  return splitTokens(text).join("");
}

const MUSIC_GENRE_KEYS = new Set(MUSIC_GENRES.split(",").map(createTextKey));

function parseText(text: string): ParsedText {
  const fields = parseFields(text);
  return { fields, mentions: findMentions(fields) };
}

/** A genre or directory may be one alias in several fields: "Waltz (Viennese)". */
function parseLabel(text: string): ParsedText {
  const terms = parseTerms(splitTokens(text));
  const isOneAlias = terms.filter(({ kind }) => kind !== "number").length === 1;
  const fields = isOneAlias
    ? [{ terms, isBracketed: false }]
    : parseFields(text);
  return { fields, mentions: findMentions(fields) };
}

function removeMusicGenres(genre: string): string {
  return genre
    .split(/[,;/]/)
    .filter((name) => !MUSIC_GENRE_KEYS.has(createTextKey(name)))
    .join("/");
}

export function collectEvidence(track: TrackDescription): Evidence {
  const artistKey = createTextKey(track.artist);
  return {
    fileName: parseText(getFileStem(track.sourcePath)),
    title: parseText(track.title),
    artist: parseText(track.artist),
    album: parseText(track.album),
    genre: parseLabel(removeMusicGenres(track.genre)),
    directories: track.sourcePath
      .split("/")
      .slice(0, -1)
      .reverse()
      // A directory named after the artist says nothing about the dance.
      .filter((name) => artistKey === "" || createTextKey(name) !== artistKey)
      .map(parseLabel),
    taggedTempo: track.taggedTempo,
  };
}

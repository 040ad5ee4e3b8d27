import { selectAtom } from "jotai/vanilla/utils";

import {
  compareKeys,
  createSortKey,
  foldText,
} from "@/lib/library/search-text";
import type { Track } from "@/lib/library/track";
import { tracksByIdAtom } from "@/lib/library/track-store";
import { createNameKey } from "@/lib/text";

type IndexedFields = Pick<
  Track,
  "id" | "title" | "artist" | "album" | "genre" | "importedAt"
>;

/** The fields of a track that edits leave alone, and the keys made of them. */
export type IndexEntry = IndexedFields & {
  searchText: string;
  titleSortKey: string;
  artistSortKey: string;
  albumKey: string;
  genreKey: string;
};

/**
 * One entry per track, in title order. The array keeps its identity while only
 * other fields change, so an edit or an analysis result recomputes nothing that
 * derives from it.
 */
export const trackIndexAtom = selectAtom<
  ReadonlyMap<string, Track>,
  readonly IndexEntry[]
>(tracksByIdAtom, updateIndex);

function updateIndex(
  tracksById: ReadonlyMap<string, Track>,
  entries: readonly IndexEntry[] = [],
): readonly IndexEntry[] {
  const keptEntries = entries.filter((entry) =>
    isEntryCurrent(entry, tracksById.get(entry.id)),
  );
  if (keptEntries.length === tracksById.size) {
    return keptEntries.length === entries.length ? entries : keptEntries;
  }
  const keptIds = new Set(keptEntries.map(({ id }) => id));
  const addedEntries = Array.from(tracksById.values())
    .filter(({ id }) => !keptIds.has(id))
    .map(createEntry)
    .sort(compareEntries);
  return mergeEntries(keptEntries, addedEntries);
}

function isEntryCurrent(entry: IndexEntry, track: Track | undefined): boolean {
  return (
    track !== undefined &&
    track.title === entry.title &&
    track.artist === entry.artist &&
    track.album === entry.album &&
    track.genre === entry.genre &&
    track.importedAt === entry.importedAt
  );
}

function createEntry(track: Track): IndexEntry {
  const { id, title, artist, album, genre, importedAt } = track;
  const foldedTitle = foldText(title);
  const foldedArtist = foldText(artist);
  return {
    id,
    title,
    artist,
    album,
    genre,
    importedAt,
    searchText: `${foldedTitle} ${foldedArtist} ${foldText(album)}`,
    titleSortKey: createSortKey(foldedTitle),
    artistSortKey: createSortKey(foldedArtist),
    albumKey: createNameKey(album),
    genreKey: createNameKey(genre),
  };
}

function compareEntries(first: IndexEntry, second: IndexEntry): number {
  return (
    compareKeys(first.titleSortKey, second.titleSortKey) ||
    compareKeys(first.id, second.id)
  );
}

/** Merges two sorted arrays in linear time. */
function mergeEntries(
  keptEntries: readonly IndexEntry[],
  addedEntries: readonly IndexEntry[],
): IndexEntry[] {
  const mergedEntries: IndexEntry[] = [];
  let addedIndex = 0;
  for (const keptEntry of keptEntries) {
    let addedEntry = addedEntries[addedIndex];
    while (addedEntry && compareEntries(addedEntry, keptEntry) < 0) {
      mergedEntries.push(addedEntry);
      addedEntry = addedEntries[++addedIndex];
    }
    mergedEntries.push(keptEntry);
  }
  return mergedEntries.concat(addedEntries.slice(addedIndex));
}

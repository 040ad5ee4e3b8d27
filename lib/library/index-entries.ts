import {
  compareKeys,
  createSortKey,
  foldText,
} from "@/lib/library/search-text";
import type { Track } from "@/lib/library/track";
import { createNameKey } from "@/lib/text";

type IndexedFields = Pick<
  Track,
  "id" | "title" | "artist" | "album" | "genre" | "importedAt"
>;

/** The fields of a track that no edit changes, and the keys derived from them. */
export type IndexEntry = IndexedFields & {
  searchText: string;
  titleSortKey: string;
  artistSortKey: string;
  albumKey: string;
  genreKey: string;
};

export function haveEqualIndexedFields(
  first: IndexedFields,
  second: IndexedFields | undefined,
): boolean {
  return (
    first === second ||
    (first.id === second?.id &&
      first.title === second.title &&
      first.artist === second.artist &&
      first.album === second.album &&
      first.genre === second.genre &&
      first.importedAt === second.importedAt)
  );
}

/** Returns `entries` with one more for each of `tracks`, in title order. */
export function addEntries(
  entries: readonly IndexEntry[],
  tracks: readonly Track[],
): IndexEntry[] {
  return mergeEntries(entries, tracks.map(createEntry).sort(compareEntries));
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
    // V8 would defer a concatenation, and the first search would pay for it.
    searchText: [foldedTitle, foldedArtist, foldText(album)].join(" "),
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

import { atom, type Atom } from "jotai/vanilla";

import { DANCE_IDS } from "@/lib/dances/catalog";
import type { IndexEntry } from "@/lib/library/index-entries";
import { compareKeys } from "@/lib/library/search-text";
import type { Track } from "@/lib/library/track";
import { trackIndexAtom } from "@/lib/library/track-index";
import { tracksByIdAtom } from "@/lib/library/track-store";

export const TRACK_ORDERS = [
  "title",
  "artist",
  "dance",
  "tempo",
  "rating",
  "newest",
] as const;

export type TrackOrder = (typeof TRACK_ORDERS)[number];

const LAST_TEXT_KEY = "\uffff";
const MS_PER_MINUTE = 60_000;

/** The index in each order. Ties stay in title order; absent values go last. */
export const ORDERED_INDEX_ATOMS: Record<
  TrackOrder,
  Atom<readonly IndexEntry[]>
> = {
  title: trackIndexAtom,
  artist: atom((get) =>
    sortByBuckets(
      get(trackIndexAtom),
      (entry) => entry.artistSortKey || LAST_TEXT_KEY,
    ),
  ),
  newest: atom((get) =>
    sortByBuckets(
      get(trackIndexAtom),
      (entry) => -Math.floor(Date.parse(entry.importedAt) / MS_PER_MINUTE),
    ),
  ),
  dance: createEditableOrderAtom(({ danceId }) =>
    danceId === null ? Infinity : DANCE_IDS.indexOf(danceId),
  ),
  tempo: createEditableOrderAtom(({ bpm }) => Math.round(bpm ?? Infinity)),
  rating: createEditableOrderAtom(({ rating }) => -rating),
};

/** `getKey` must have few distinct values, since each track change sorts again. */
function createEditableOrderAtom(
  getKey: (track: Track) => number,
): Atom<readonly IndexEntry[]> {
  return atom((get) => {
    const tracksById = get(tracksByIdAtom);
    return sortByBuckets(get(trackIndexAtom), ({ id }) => {
      const track = tracksById.get(id);
      return track ? getKey(track) : Infinity;
    });
  });
}

/** A stable sort that compares only the distinct keys. */
function sortByBuckets<Key extends string | number>(
  entries: readonly IndexEntry[],
  getKey: (entry: IndexEntry) => Key,
): IndexEntry[] {
  const buckets = new Map<Key, IndexEntry[]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const bucket = buckets.get(key);
    if (bucket) {
      bucket.push(entry);
    } else {
      buckets.set(key, [entry]);
    }
  }
  return Array.from(buckets.keys())
    .sort(compareKeys)
    .flatMap((key) => buckets.get(key) ?? []);
}

import { atom, type Atom, type Getter } from "jotai/vanilla";

import type { DanceId } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import type { IndexEntry } from "@/lib/library/index-entries";
import { playlistsAtom } from "@/lib/library/playlist-store";
import { splitSearchWords } from "@/lib/library/search-text";
import type { Track } from "@/lib/library/track";
import {
  ORDERED_INDEX_ATOMS,
  type TrackOrder,
} from "@/lib/library/track-order";
import {
  STATUS_PREDICATES,
  type TrackStatus,
} from "@/lib/library/track-status";
import { tracksByIdAtom } from "@/lib/library/track-store";

/** A track must match one value of each filter that is not empty. */
export type TrackFilters = {
  danceIds: readonly DanceId[];
  playlistIds: readonly string[];
  albumKeys: readonly string[];
  genreKeys: readonly string[];
  statuses: readonly TrackStatus[];
};

export type TrackQuery = {
  searchText: string;
  filters: TrackFilters;
  order: TrackOrder;
};

export const EMPTY_FILTERS: TrackFilters = {
  danceIds: [],
  playlistIds: [],
  albumKeys: [],
  genreKeys: [],
  statuses: [],
};

export const DEFAULT_TRACK_QUERY: TrackQuery = {
  searchText: "",
  filters: EMPTY_FILTERS,
  order: "title",
};

export function hasActiveFilters(filters: TrackFilters): boolean {
  return Object.values(filters).some((values) => values.length > 0);
}

/** Returns an atom of the tracks that match `query`, in its order. */
export function createTrackQueryAtom({
  searchText,
  filters,
  order,
}: TrackQuery): Atom<readonly Track[]> {
  // A separate atom, so that a changed track does not repeat the text search.
  const matchingEntriesAtom = atom((get) =>
    filterEntries(get(ORDERED_INDEX_ATOMS[order]), searchText, filters),
  );
  return atom((get) => {
    const tracksById = get(tracksByIdAtom);
    const tracks = get(matchingEntriesAtom)
      .map(({ id }) => tracksById.get(id))
      .filter((track) => track !== undefined);
    return filterTracks(get, tracks, filters);
  });
}

function filterEntries(
  entries: readonly IndexEntry[],
  searchText: string,
  { albumKeys, genreKeys }: TrackFilters,
): readonly IndexEntry[] {
  let matches = filterByValue(entries, albumKeys, (entry) => entry.albumKey);
  matches = filterByValue(matches, genreKeys, (entry) => entry.genreKey);
  for (const word of splitSearchWords(searchText)) {
    matches = matches.filter((entry) => entry.searchText.includes(word));
  }
  return matches;
}

function filterTracks(
  get: Getter,
  tracks: readonly Track[],
  { danceIds, playlistIds, statuses }: TrackFilters,
): readonly Track[] {
  let matches = filterByValue(tracks, danceIds, (track) => track.danceId);
  if (playlistIds.length > 0) {
    const trackIds = new Set(
      get(playlistsAtom)
        .filter(({ id }) => playlistIds.includes(id))
        .flatMap((playlist) => playlist.trackIds),
    );
    matches = matches.filter(({ id }) => trackIds.has(id));
  }
  if (statuses.length > 0) {
    const dances = get(dancesAtom);
    matches = matches.filter((track) =>
      statuses.some((status) => STATUS_PREDICATES[status](track, dances)),
    );
  }
  return matches;
}

/** An empty `acceptedValues` accepts every item. */
function filterByValue<Item, Value>(
  items: readonly Item[],
  acceptedValues: readonly Value[],
  getValue: (item: Item) => Value,
): readonly Item[] {
  const values = new Set(acceptedValues);
  return values.size === 0
    ? items
    : items.filter((item) => values.has(getValue(item)));
}

import { atom, type Atom, type Getter } from "jotai/vanilla";

import type { DanceId } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import type { IndexEntry } from "@/lib/library/index-entries";
import { playlistsAtom } from "@/lib/library/playlist-store";
import { hasEveryWord, splitSearchWords } from "@/lib/library/search-text";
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
  const words = splitSearchWords(searchText);
  return entries.filter(
    (entry) =>
      (albumKeys.length === 0 || albumKeys.includes(entry.albumKey)) &&
      (genreKeys.length === 0 || genreKeys.includes(entry.genreKey)) &&
      hasEveryWord(entry.searchText, words),
  );
}

function filterTracks(
  get: Getter,
  tracks: readonly Track[],
  { danceIds, playlistIds, statuses }: TrackFilters,
): Track[] {
  const dances = get(dancesAtom);
  const playlistTrackIds = new Set(
    get(playlistsAtom)
      .filter(({ id }) => playlistIds.includes(id))
      .flatMap(({ trackIds }) => trackIds),
  );
  return tracks.filter(
    (track) =>
      (danceIds.length === 0 ||
        (track.danceId !== null && danceIds.includes(track.danceId))) &&
      (playlistIds.length === 0 || playlistTrackIds.has(track.id)) &&
      (statuses.length === 0 ||
        statuses.some((status) => STATUS_PREDICATES[status](track, dances))),
  );
}

import type { AppStore } from "@/lib/app-context";
import {
  albumsAtom,
  genresAtom,
  sortedPlaylistsAtom,
} from "@/lib/library/facets";
import { playlistsAtom, type Playlist } from "@/lib/library/playlist-store";
import { createNameKey } from "@/lib/text";

export const SOURCE_KINDS = ["playlists", "albums", "genres"] as const;

export type SourceKind = (typeof SOURCE_KINDS)[number];

export const SOURCE_TITLES: Record<SourceKind, string> = {
  playlists: "Playlists",
  albums: "Albums",
  genres: "Genres",
};

export type SourceChoice = {
  /** `createSourceId` of `value`. */
  id: string;
  /** What a template stores: a playlist's id, or an album's or genre's name. */
  value: string;
  name: string;
  /** `null` for a selected source that the library no longer has. */
  trackCount: number | null;
};

/** Returns the same id for all spellings of one source. */
export function createSourceId(kind: SourceKind, value: string): string {
  return kind === "playlists" ? value : createNameKey(value);
}

export function getSourceName(
  kind: SourceKind,
  value: string,
  playlists: readonly Playlist[],
): string {
  if (kind !== "playlists") {
    return value;
  }
  return playlists.find(({ id }) => id === value)?.name ?? "Deleted playlist";
}

/** Lists the selected sources first, then the library's others by name. */
export function listSourceChoices(
  store: AppStore,
  kind: SourceKind,
  selectedValues: readonly string[],
): SourceChoice[] {
  const librarySources = new Map(
    listLibrarySources(store, kind).map((source) => [source.id, source]),
  );
  const selectedSources = selectedValues.map(
    (value): [string, SourceChoice] => {
      const id = createSourceId(kind, value);
      const name = getSourceName(kind, value, store.get(playlistsAtom));
      return [id, { id, value, name, trackCount: null }];
    },
  );
  // A repeated key keeps its first position and takes its last value.
  const sources = new Map([...selectedSources, ...librarySources]);
  return Array.from(sources.values());
}

function listLibrarySources(store: AppStore, kind: SourceKind): SourceChoice[] {
  if (kind === "playlists") {
    return store.get(sortedPlaylistsAtom).map(({ id, name, trackIds }) => ({
      id,
      value: id,
      name,
      trackCount: trackIds.length,
    }));
  }
  return store
    .get(kind === "albums" ? albumsAtom : genresAtom)
    .map(({ key, name, trackCount }) => ({
      id: key,
      value: name,
      name,
      trackCount,
    }));
}

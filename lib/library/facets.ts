import { atom } from "jotai/vanilla";

import type { IndexEntry } from "@/lib/library/index-entries";
import { playlistsAtom, type Playlist } from "@/lib/library/playlist-store";
import { sortByName } from "@/lib/library/search-text";
import { trackIndexAtom } from "@/lib/library/track-index";

/** An album or a genre. `key` is `createNameKey(name)`. */
export type Facet = { key: string; name: string; trackCount: number };

/** The albums in the library, in alphabetical order. */
export const albumsAtom = atom<readonly Facet[]>((get) =>
  countFacets(get(trackIndexAtom), "album"),
);

/** The genres in the library, in alphabetical order. */
export const genresAtom = atom<readonly Facet[]>((get) =>
  countFacets(get(trackIndexAtom), "genre"),
);

/** The playlists in alphabetical order. */
export const sortedPlaylistsAtom = atom<readonly Playlist[]>((get) =>
  sortByName(get(playlistsAtom)),
);

function countFacets(
  entries: readonly IndexEntry[],
  field: "album" | "genre",
): Facet[] {
  const keyField = `${field}Key` as const;
  const facetsByKey = new Map<string, Facet>();
  for (const entry of entries) {
    const key = entry[keyField];
    const facet = facetsByKey.get(key);
    if (facet) {
      facet.trackCount++;
    } else if (key !== "") {
      facetsByKey.set(key, { key, name: entry[field].trim(), trackCount: 1 });
    }
  }
  return sortByName(Array.from(facetsByKey.values()));
}

import { atom, type Atom } from "jotai";

import type { FilterOption } from "@/components/library/list/FilterOptionList";
import { DANCE_IDS, formatDanceName } from "@/lib/dances/catalog";
import {
  albumsAtom,
  genresAtom,
  sortedPlaylistsAtom,
  type Facet,
} from "@/lib/library/facets";
import type { TrackFilters } from "@/lib/library/track-query";
import { trackCountsAtom } from "@/lib/library/track-status";

export type FilterDefinition = {
  field: Exclude<keyof TrackFilters, "statuses">;
  label: string;
  emptyMessage: string;
  optionsAtom: Atom<readonly FilterOption[]>;
};

export const FILTER_DEFINITIONS: readonly FilterDefinition[] = [
  {
    field: "danceIds",
    label: "Dance",
    emptyMessage: "None of your tracks has a dance yet.",
    optionsAtom: atom((get) =>
      DANCE_IDS.map((id) => ({
        id,
        danceId: id,
        name: formatDanceName(id),
        trackCount: get(trackCountsAtom).byDance[id] ?? 0,
      })).filter(({ trackCount }) => trackCount > 0),
    ),
  },
  {
    field: "playlistIds",
    label: "Playlist",
    emptyMessage: "Create a playlist with the button next to Import.",
    optionsAtom: atom((get) =>
      get(sortedPlaylistsAtom).map(({ id, name, trackIds }) => ({
        id,
        name,
        trackCount: trackIds.length,
      })),
    ),
  },
  {
    field: "albumKeys",
    label: "Album",
    emptyMessage: "None of your files names an album in its tags.",
    optionsAtom: atom((get) => get(albumsAtom).map(createFacetOption)),
  },
  {
    field: "genreKeys",
    label: "Genre",
    emptyMessage: "None of your files names a genre in its tags.",
    optionsAtom: atom((get) => get(genresAtom).map(createFacetOption)),
  },
];

function createFacetOption({ key, name, trackCount }: Facet): FilterOption {
  return { id: key, name, trackCount };
}

import { atom, type Atom } from "jotai";

import type { TrackGroup } from "@/components/library/TrackGroupChecklist";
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
  pluralName: string;
  emptyMessage: string;
  groupsAtom: Atom<readonly TrackGroup[]>;
};

export const FILTER_DEFINITIONS: readonly FilterDefinition[] = [
  {
    field: "danceIds",
    label: "Dance",
    pluralName: "dances",
    emptyMessage: "None of your tracks has a dance yet.",
    groupsAtom: atom((get) =>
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
    pluralName: "playlists",
    emptyMessage: "Create a playlist with the button next to Import.",
    groupsAtom: atom((get) =>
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
    pluralName: "albums",
    emptyMessage: "None of your files names an album in its tags.",
    groupsAtom: atom((get) => get(albumsAtom).map(createFacetGroup)),
  },
  {
    field: "genreKeys",
    label: "Genre",
    pluralName: "genres",
    emptyMessage: "None of your files names a genre in its tags.",
    groupsAtom: atom((get) => get(genresAtom).map(createFacetGroup)),
  },
];

function createFacetGroup({ key, name, trackCount }: Facet): TrackGroup {
  return { id: key, name, trackCount };
}

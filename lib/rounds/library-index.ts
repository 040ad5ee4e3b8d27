import { atom } from "jotai/vanilla";

import type { DanceId } from "@/lib/dances/catalog";
import { playlistsAtom, type Playlist } from "@/lib/library/playlist-store";
import type { Track } from "@/lib/library/track";
import { tracksAtom } from "@/lib/library/track-store";
import { createNameKey } from "@/lib/text";

/** What candidate selection reads, computed once per change of the library. */
export type LibraryIndex = {
  tracksByDanceId: ReadonlyMap<DanceId, readonly Track[]>;
  trackIdsByPlaylistId: ReadonlyMap<string, readonly string[]>;
  /** `createNameKey`, memoized because thousands of tracks share few names. */
  getNameKey(name: string): string;
};

export function createLibraryIndex(
  tracks: readonly Track[],
  playlists: readonly Playlist[],
): LibraryIndex {
  return {
    tracksByDanceId: groupTracksByDance(tracks),
    trackIdsByPlaylistId: new Map(
      playlists.map(({ id, trackIds }) => [id, trackIds]),
    ),
    getNameKey: memoizeNameKeys(),
  };
}

export const libraryIndexAtom = atom<LibraryIndex>((get) =>
  createLibraryIndex(get(tracksAtom), get(playlistsAtom)),
);

function groupTracksByDance(tracks: readonly Track[]): Map<DanceId, Track[]> {
  const tracksByDanceId = new Map<DanceId, Track[]>();
  tracks.forEach((track) => {
    if (track.danceId === null) {
      return;
    }
    const danceTracks = tracksByDanceId.get(track.danceId);
    if (danceTracks) {
      danceTracks.push(track);
    } else {
      tracksByDanceId.set(track.danceId, [track]);
    }
  });
  return tracksByDanceId;
}

function memoizeNameKeys(): LibraryIndex["getNameKey"] {
  const keysByName = new Map<string, string>();
  return (name) => {
    let key = keysByName.get(name);
    if (key === undefined) {
      key = createNameKey(name);
      keysByName.set(name, key);
    }
    return key;
  };
}

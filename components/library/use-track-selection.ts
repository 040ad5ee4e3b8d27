import { useCallback, useState } from "react";

import type { Track } from "@/lib/library/track";

export type TrackSelection = {
  selectedIds: ReadonlySet<string>;
  toggleTrack(track: Track): void;
  hasAllTracks(tracks: readonly Track[]): boolean;
  /** Selects `tracks`, or deselects them when all of them are selected. */
  toggleAllTracks(tracks: readonly Track[]): void;
  clearSelection(): void;
};

export function useTrackSelection(
  initialTrackIds: readonly string[] = [],
): TrackSelection {
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(initialTrackIds),
  );

  const toggleAllTracks = useCallback((tracks: readonly Track[]) => {
    setSelectedIds((ids) => {
      const nextIds = new Set(ids);
      const operation = containsAllTracks(ids, tracks) ? "delete" : "add";
      tracks.forEach(({ id }) => nextIds[operation](id));
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    toggleAllTracks,
    toggleTrack: useCallback(
      (track) => toggleAllTracks([track]),
      [toggleAllTracks],
    ),
    hasAllTracks: (tracks) => containsAllTracks(selectedIds, tracks),
    clearSelection: useCallback(() => setSelectedIds(new Set()), []),
  };
}

function containsAllTracks(
  ids: ReadonlySet<string>,
  tracks: readonly Track[],
): boolean {
  return tracks.length > 0 && tracks.every(({ id }) => ids.has(id));
}

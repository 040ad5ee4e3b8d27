import { useCallback, useState } from "react";

import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import { useTrack } from "@/components/library/use-track";
import type { Track } from "@/lib/library/track";

/**
 * Returns the track of the detail pane, and its setter. An empty pane takes the
 * first of `listedTracks` and keeps it, also when an edit reorders the list.
 */
export function usePaneTrack(
  listedTracks: readonly Track[],
): [Track | undefined, (track: Track) => void] {
  const [trackId, setTrackId] = useState<string>();
  const track = useTrack(trackId);
  const firstTrackId = listedTracks[0]?.id;
  if (useIsWideLayout() && !track && trackId !== firstTrackId) {
    setTrackId(firstTrackId);
  }
  return [track, useCallback(({ id }) => setTrackId(id), [])];
}

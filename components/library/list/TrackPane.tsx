import type { ReactNode } from "react";

import TrackDetail from "@/components/library/track/TrackDetail";
import { useTrack } from "@/components/library/use-track";
import StateView from "@/components/ui/StateView";

type TrackPaneProps = { trackId: string | undefined; onDeleted(): void };

/** The detail beside the list in a wide layout. */
export default function TrackPane({
  trackId,
  onDeleted,
}: TrackPaneProps): ReactNode {
  const track = useTrack(trackId);
  return track ? (
    <TrackDetail track={track} onDeleted={onDeleted} />
  ) : (
    <StateView
      artwork="music-note-outline"
      title="Choose a track"
      message="Listen to it, and set its dance, rating, tempo and volume."
    />
  );
}

import type { ReactNode } from "react";

import type { TrackSelection } from "@/components/library/use-track-selection";
import Button from "@/components/ui/Button";
import type { Track } from "@/lib/library/track";

type SelectAllButtonProps = {
  selection: TrackSelection;
  tracks: readonly Track[];
};

export default function SelectAllButton({
  selection,
  tracks,
}: SelectAllButtonProps): ReactNode {
  return (
    <Button
      label={selection.hasAllTracks(tracks) ? "Select none" : "Select all"}
      variant="tonal"
      isDisabled={tracks.length === 0}
      onPress={() => selection.toggleAllTracks(tracks)}
    />
  );
}

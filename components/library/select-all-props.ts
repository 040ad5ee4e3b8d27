import type { TrackSelection } from "@/components/library/use-track-selection";
import type { ButtonProps } from "@/components/ui/Button";
import type { Track } from "@/lib/library/track";

/** Returns the props of the button that selects or deselects all of `tracks`. */
export function getSelectAllProps(
  selection: TrackSelection,
  tracks: readonly Track[],
): ButtonProps {
  return {
    label: selection.hasAllTracks(tracks) ? "Select none" : "Select all",
    variant: "tonal",
    isDisabled: tracks.length === 0,
    onPress: () => selection.toggleAllTracks(tracks),
  };
}

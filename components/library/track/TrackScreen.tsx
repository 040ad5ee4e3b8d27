import type { ReactNode } from "react";

import LibraryGate from "@/components/library/LibraryGate";
import { returnToLibrary } from "@/components/library/navigation";
import TrackDetail from "@/components/library/track/TrackDetail";
import { useTrack } from "@/components/library/use-track";
import Button from "@/components/ui/Button";
import { navigateBack } from "@/components/ui/navigate-back";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import StateView from "@/components/ui/StateView";

export default function TrackScreen({
  trackId,
}: {
  trackId: string;
}): ReactNode {
  const track = useTrack(trackId);
  return (
    <Screen>
      <ScreenHeader title="Track" leading="back" />
      <LibraryGate>
        {track ? (
          <TrackDetail track={track} onDeleted={navigateBack} />
        ) : (
          <StateView
            artwork="music-note-off-outline"
            title="Track not found"
            message="It is no longer in your library."
          >
            <Button label="Show library" onPress={returnToLibrary} />
          </StateView>
        )}
      </LibraryGate>
    </Screen>
  );
}

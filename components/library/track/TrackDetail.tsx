import type { ReactNode } from "react";

import { useImport } from "@/components/import/use-import";
import DanceRatingCard from "@/components/library/track/DanceRatingCard";
import HighlightCard from "@/components/library/track/HighlightCard";
import PreviewCard from "@/components/library/track/PreviewCard";
import SoundCard from "@/components/library/track/SoundCard";
import TempoCard from "@/components/library/track/TempoCard";
import TrackActionsCard from "@/components/library/track/TrackActionsCard";
import LockedBanner from "@/components/lock/LockedBanner";
import Banner from "@/components/ui/Banner";
import ScreenContent from "@/components/ui/ScreenContent";
import { PASO_DOBLE_ID } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";

type TrackDetailProps = { track: Track; onDeleted?(): void };

export default function TrackDetail({
  track,
  onDeleted,
}: TrackDetailProps): ReactNode {
  const openImport = useImport();

  return (
    // The key discards the taps and drafts that belong to another track.
    <ScreenContent key={track.id}>
      {track.isMissing && (
        <Banner
          icon="file-alert-outline"
          tone="error"
          text="The file is missing. Import it again and your edits stay."
          action={{ label: "Import", onPress: openImport.run }}
        />
      )}
      <PreviewCard track={track} />
      <LockedBanner area="libraryEditing" />
      <DanceRatingCard track={track} />
      <TempoCard track={track} />
      {track.danceId === PASO_DOBLE_ID && <HighlightCard track={track} />}
      <SoundCard track={track} />
      <TrackActionsCard trackId={track.id} onDeleted={onDeleted} />
    </ScreenContent>
  );
}

import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import { useImport } from "@/components/import/use-import";
import DanceRatingCard from "@/components/library/track/DanceRatingCard";
import HighlightCard from "@/components/library/track/HighlightCard";
import PreviewCard from "@/components/library/track/PreviewCard";
import SoundCard from "@/components/library/track/SoundCard";
import TempoCard from "@/components/library/track/TempoCard";
import TrackActionsCard from "@/components/library/track/TrackActionsCard";
import Banner from "@/components/ui/Banner";
import ScreenContent from "@/components/ui/ScreenContent";
import { PASO_DOBLE_ID } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import { lockedAreasAtom, requireUnlock } from "@/lib/lock/lock-guard";

type TrackDetailProps = { track: Track; onDeleted(): void };

export default function TrackDetail({
  track,
  onDeleted,
}: TrackDetailProps): ReactNode {
  const isLocked = useAtomValue(lockedAreasAtom).includes("libraryEditing");
  const unlock = useAction((context) =>
    requireUnlock(context, "libraryEditing"),
  );
  const openImport = useImport();

  return (
    // The key discards the taps and drafts that belong to another track.
    <ScreenContent key={track.id}>
      {track.isMissing && (
        <Banner
          icon="file-alert-outline"
          tone="error"
          text={`The file is missing. Import it again and your edits stay.\n${track.sourcePath}`}
          action={{ label: "Import", onPress: openImport.run }}
        />
      )}
      <PreviewCard track={track} />
      {isLocked && (
        <Banner
          icon="lock-outline"
          tone="info"
          text="Changes need the code."
          action={{ label: "Unlock", onPress: unlock.run }}
        />
      )}
      <DanceRatingCard track={track} />
      <TempoCard track={track} />
      {track.danceId === PASO_DOBLE_ID && <HighlightCard track={track} />}
      <SoundCard track={track} />
      <TrackActionsCard trackId={track.id} onDeleted={onDeleted} />
    </ScreenContent>
  );
}

import { useState, type ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import { useAppContext } from "@/components/hooks/use-app-context";
import { useDoubleTapCheck } from "@/components/hooks/use-double-tap-check";
import AssignStep from "@/components/library/assign/AssignStep";
import { returnToLibrary } from "@/components/library/navigation";
import { useTrack } from "@/components/library/use-track";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import type { AppStore } from "@/lib/app-context";
import type { DanceId } from "@/lib/dances/catalog";
import { formatCount } from "@/lib/format";
import { sortByName } from "@/lib/library/search-text";
import { assignDance } from "@/lib/library/track-edits";
import { undecidedTracksAtom } from "@/lib/library/track-status";

/** Steps through the tracks that were undecided when it was mounted. */
export default function AssignQueue(): ReactNode {
  const { store } = useAppContext();
  const [trackIds] = useState(() => getQueueTrackIds(store));
  const [index, setIndex] = useState(0);
  const track = useTrack(trackIds[index]);
  const isDoubleTap = useDoubleTapCheck();
  const assign = useAction(
    async (context, trackId: string, danceId: DanceId | null) => {
      if (!isDoubleTap()) {
        await assignDance(context, [trackId], danceId);
        setIndex(index + 1);
      }
    },
  );

  if (track) {
    return (
      <AssignStep
        key={track.id}
        track={track}
        index={index}
        stepCount={trackIds.length}
        onAssign={(danceId) => assign.run(track.id, danceId)}
        onIndexChange={setIndex}
      />
    );
  }
  const remainingCount = store.get(undecidedTracksAtom).length;
  return (
    <StateView
      artwork="check-circle-outline"
      tone="success"
      title={remainingCount === 0 ? "All sorted" : "That was the last one"}
      message={
        remainingCount === 0
          ? "No track is waiting for a dance."
          : `${formatCount(remainingCount, "track")} will wait in the Library for another time.`
      }
    >
      <Button label="Done" onPress={returnToLibrary} />
      {index > 0 && (
        <Button
          label="Previous track"
          variant="text"
          onPress={() => setIndex(index - 1)}
        />
      )}
    </StateView>
  );
}

/** In path order, because the files of one directory often share a dance. */
function getQueueTrackIds(store: AppStore): string[] {
  const entries = store
    .get(undecidedTracksAtom)
    .map(({ id, sourcePath }) => ({ id, name: sourcePath }));
  return sortByName(entries).map(({ id }) => id);
}

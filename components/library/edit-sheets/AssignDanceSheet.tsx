import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import DanceGrid from "@/components/library/DanceGrid";
import type { TrackSheetProps } from "@/components/library/edit-sheets/track-sheet-props";
import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import { formatDanceName, type DanceId } from "@/lib/dances/catalog";
import { formatCount } from "@/lib/format";
import { assignDance } from "@/lib/library/track-edits";
import { showMessage } from "@/lib/messages";

export default function AssignDanceSheet({
  trackIds,
  selectedId,
  onDone,
  onCancel,
}: TrackSheetProps & { selectedId?: DanceId | null }): ReactNode {
  const assign = useAction(async (context, danceId: DanceId | null) => {
    await assignDance(context, trackIds, danceId);
    if (trackIds.length > 1) {
      const danceText = danceId ? formatDanceName(danceId) : "no dance";
      const countText = formatCount(trackIds.length, "track");
      showMessage(context.store, `${countText} set to ${danceText}`);
    }
    onDone();
  });
  return (
    <Sheet title="Choose the dance" onClose={onCancel}>
      <DanceGrid selectedId={selectedId} onSelect={assign.run} />
      <Button
        label="No dance"
        variant="tonal"
        onPress={() => assign.run(null)}
      />
    </Sheet>
  );
}

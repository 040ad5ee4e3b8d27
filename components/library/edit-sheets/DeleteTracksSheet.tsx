import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import type { TrackSheetProps } from "@/components/library/edit-sheets/track-sheet-props";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { formatCount } from "@/lib/format";
import { deleteTracks } from "@/lib/library/track-deletion";
import { showMessage } from "@/lib/messages";

export default function DeleteTracksSheet({
  trackIds,
  onDone,
  onCancel,
}: TrackSheetProps): ReactNode {
  const countText = formatCount(trackIds.length, "track");
  const deletion = useAction(async (context) => {
    await deleteTracks(context, trackIds);
    showMessage(context.store, `${countText} deleted`);
    onDone();
  });
  return (
    <ConfirmSheet
      title={`Delete ${countText}?`}
      message="The app's copy, rating and tempo are deleted, and so are the entries in playlists and break music. Your original files stay where they are."
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isRunning}
      onConfirm={deletion.run}
      onCancel={onCancel}
    />
  );
}

import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";

import AddToPlaylistSheet from "@/components/library/edit-sheets/AddToPlaylistSheet";
import DeleteTracksSheet from "@/components/library/edit-sheets/DeleteTracksSheet";
import PressableRow from "@/components/ui/PressableRow";
import RowGroup from "@/components/ui/RowGroup";
import { sortedPlaylistsAtom } from "@/lib/library/facets";

type TrackActionsCardProps = { trackId: string; onDeleted?(): void };

export default function TrackActionsCard({
  trackId,
  onDeleted,
}: TrackActionsCardProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<"playlist" | "delete" | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const playlistNames = useAtomValue(sortedPlaylistsAtom)
    .filter(({ trackIds }) => trackIds.includes(trackId))
    .map(({ name }) => name);

  return (
    <>
      <RowGroup>
        <PressableRow
          title="Add to playlist"
          subtitle={
            playlistNames.length > 0
              ? `In ${playlistNames.join(", ")}`
              : undefined
          }
          icon="playlist-plus"
          onPress={() => setOpenSheet("playlist")}
        />
        <PressableRow
          title="Delete track"
          titleColor="error"
          icon="trash-can-outline"
          hasChevron={false}
          onPress={() => setOpenSheet("delete")}
        />
      </RowGroup>
      {openSheet === "playlist" && (
        <AddToPlaylistSheet
          trackIds={[trackId]}
          onDone={closeSheet}
          onCancel={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <DeleteTracksSheet
          trackIds={[trackId]}
          onDone={() => onDeleted?.()}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}

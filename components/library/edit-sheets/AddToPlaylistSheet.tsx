import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import PlaylistNameSheet from "@/components/library/playlists/PlaylistNameSheet";
import type { TrackSheetProps } from "@/components/library/edit-sheets/track-sheet-props";
import PressableRow from "@/components/ui/PressableRow";
import Sheet from "@/components/ui/Sheet";
import type { AppStore } from "@/lib/app-context";
import { formatCount } from "@/lib/format";
import { sortedPlaylistsAtom } from "@/lib/library/facets";
import {
  addTracksToPlaylist,
  createPlaylist,
} from "@/lib/library/playlist-actions";
import type { Playlist } from "@/lib/library/playlist-store";
import { showMessage } from "@/lib/messages";

export default function AddToPlaylistSheet({
  trackIds,
  onDone,
  onCancel,
}: TrackSheetProps): ReactNode {
  const playlists = useAtomValue(sortedPlaylistsAtom);
  const [isNaming, setIsNaming] = useState(playlists.length === 0);

  function reportAddition(store: AppStore, playlistName: string): void {
    showMessage(store, `Added to “${playlistName}”`);
    onDone();
  }
  const add = useAction(async (context, playlist: Playlist) => {
    await addTracksToPlaylist(context, playlist.id, trackIds);
    reportAddition(context.store, playlist.name);
  });
  const create = useAction(async (context, name: string) => {
    await createPlaylist(context, name, trackIds);
    reportAddition(context.store, name);
  });

  if (isNaming) {
    return <PlaylistNameSheet save={create} onCancel={onCancel} />;
  }
  return (
    <Sheet title="Add to playlist" layout="rows" onClose={onCancel}>
      <PressableRow
        title="New playlist"
        titleColor="primary"
        icon="plus"
        hasChevron={false}
        onPress={() => setIsNaming(true)}
      />
      {playlists.map((playlist) => (
        <PressableRow
          key={playlist.id}
          title={playlist.name}
          subtitle={formatCount(playlist.trackIds.length, "track")}
          icon="playlist-music"
          isSingleLine
          hasChevron={false}
          onPress={() => add.run(playlist)}
        />
      ))}
    </Sheet>
  );
}

import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import type { Action } from "@/components/hooks/use-action";
import PromptSheet from "@/components/ui/PromptSheet";
import { createPlaylistNameSchema } from "@/lib/library/playlist-actions";
import { playlistsAtom, type Playlist } from "@/lib/library/playlist-store";

type PlaylistNameSheetProps = {
  /** The playlist to rename. Absent for a new playlist. */
  playlist?: Playlist;
  save: Action<[name: string]>;
  onCancel(): void;
};

export default function PlaylistNameSheet({
  playlist,
  save,
  onCancel,
}: PlaylistNameSheetProps): ReactNode {
  const playlists = useAtomValue(playlistsAtom);
  return (
    <PromptSheet
      title={playlist ? "Rename playlist" : "New playlist"}
      label="Name"
      initialText={playlist?.name ?? ""}
      schema={createPlaylistNameSchema(playlists, playlist?.id)}
      submitLabel={playlist ? "Save" : "Create"}
      isLoading={save.isRunning}
      onSubmit={save.run}
      onCancel={onCancel}
    />
  );
}

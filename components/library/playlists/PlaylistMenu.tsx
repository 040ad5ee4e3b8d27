import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import PlaylistNameSheet from "@/components/library/playlists/PlaylistNameSheet";
import Banner from "@/components/ui/Banner";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import IconButton from "@/components/ui/IconButton";
import MenuSheet from "@/components/ui/MenuSheet";
import { formatCount } from "@/lib/format";
import {
  deletePlaylist,
  renamePlaylist,
  selectTemplatesUsingPlaylist,
} from "@/lib/library/playlist-actions";
import type { Playlist } from "@/lib/library/playlist-store";
import { templatesAtom } from "@/lib/rounds/template-store";

type SheetName = "menu" | "rename" | "delete";

/** The header button that renames and deletes `playlist`. */
export default function PlaylistMenu({
  playlist,
}: {
  playlist: Playlist;
}): ReactNode {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const roundNames = selectTemplatesUsingPlaylist(
    useAtomValue(templatesAtom),
    playlist.id,
  ).map(({ name }) => `“${name}”`);
  const rename = useAction(async (context, name: string) => {
    await renamePlaylist(context, playlist.id, name);
    closeSheet();
  });
  const deletion = useAction(async (context) => {
    await deletePlaylist(context, playlist.id);
    router.dismissTo("/playlists");
  });

  return (
    <>
      <IconButton
        symbol="more"
        label="Playlist options"
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet
          title={playlist.name}
          onClose={closeSheet}
          items={[
            {
              label: "Rename",
              icon: "pencil-outline",
              onPress: () => setOpenSheet("rename"),
            },
            {
              label: "Delete playlist",
              icon: "trash-can-outline",
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
        />
      )}
      {openSheet === "rename" && (
        <PlaylistNameSheet
          playlist={playlist}
          save={rename}
          onCancel={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmSheet
          title={`Delete “${playlist.name}”?`}
          message="Its tracks stay in your library."
          confirmLabel="Delete"
          isDestructive
          isLoading={deletion.isRunning}
          onConfirm={deletion.run}
          onCancel={closeSheet}
        >
          {roundNames.length > 0 && (
            <Banner
              icon="alert-outline"
              text={`${formatCount(roundNames.length, "round")} will lose this music: ${roundNames.join(", ")}`}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}

import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import LibraryGate from "@/components/library/LibraryGate";
import { openPlaylist } from "@/components/library/navigation";
import PlaylistCard from "@/components/library/playlists/PlaylistCard";
import PlaylistNameSheet from "@/components/library/playlists/PlaylistNameSheet";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import Screen from "@/components/ui/Screen";
import ScreenContent from "@/components/ui/ScreenContent";
import ScreenHeader from "@/components/ui/ScreenHeader";
import StateView from "@/components/ui/StateView";
import { sortedPlaylistsAtom } from "@/lib/library/facets";
import { createPlaylist } from "@/lib/library/playlist-actions";

export default function PlaylistsScreen(): ReactNode {
  const playlists = useAtomValue(sortedPlaylistsAtom);
  const [isNaming, setIsNaming] = useState(false);
  const create = useAction(async (context, name: string) => {
    const playlistId = await createPlaylist(context, name);
    setIsNaming(false);
    openPlaylist(playlistId);
  });

  return (
    <Screen>
      <ScreenHeader title="Playlists" leading="back">
        <IconButton
          symbol="add"
          variant="primary"
          label="New playlist"
          onPress={() => setIsNaming(true)}
        />
      </ScreenHeader>
      {playlists.length === 0 ? (
        <StateView
          artwork="playlist-music"
          title="No playlists yet"
          message="Collect the tracks for a show, a class or a competition. A round can then play from that playlist only."
        >
          <Button label="Create playlist" onPress={() => setIsNaming(true)} />
        </StateView>
      ) : (
        <LibraryGate>
          <ScreenContent>
            {playlists.map((playlist) => (
              <PlaylistCard key={playlist.id} playlist={playlist} />
            ))}
          </ScreenContent>
        </LibraryGate>
      )}
      {isNaming && (
        <PlaylistNameSheet save={create} onCancel={() => setIsNaming(false)} />
      )}
    </Screen>
  );
}

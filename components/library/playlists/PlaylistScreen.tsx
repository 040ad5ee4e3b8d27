import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import LibraryGate from "@/components/library/LibraryGate";
import PlaylistMenu from "@/components/library/playlists/PlaylistMenu";
import PlaylistTracks from "@/components/library/playlists/PlaylistTracks";
import TrackPicker from "@/components/library/TrackPicker";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import StateView from "@/components/ui/StateView";
import { setPlaylistTracks } from "@/lib/library/playlist-actions";
import { playlistsAtom } from "@/lib/library/playlist-store";

export default function PlaylistScreen({
  playlistId,
}: {
  playlistId: string;
}): ReactNode {
  const playlist = useAtomValue(playlistsAtom).find(
    ({ id }) => id === playlistId,
  );
  const [isPicking, setIsPicking] = useState(false);
  const saveTracks = useAction(async (context, trackIds: string[]) => {
    await setPlaylistTracks(context, playlistId, trackIds);
    setIsPicking(false);
  });

  if (!playlist) {
    return (
      <Screen>
        <ScreenHeader title="Playlist" leading="back" />
        <StateView
          artwork="playlist-remove"
          title="Playlist not found"
          message="It has been deleted. Its tracks are still in your library."
        >
          <Button
            label="Show playlists"
            onPress={() => router.dismissTo("/playlists")}
          />
        </StateView>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={playlist.name} leading="back">
        <PlaylistMenu playlist={playlist} />
        <IconButton
          symbol="add"
          variant="primary"
          label="Add tracks"
          onPress={() => setIsPicking(true)}
        />
      </ScreenHeader>
      <LibraryGate>
        {playlist.trackIds.length > 0 ? (
          <PlaylistTracks playlist={playlist} />
        ) : (
          <StateView
            artwork="playlist-music"
            title="No tracks yet"
            message="Choose tracks here, or select several in the Library and add them at once."
          >
            <Button label="Choose tracks" onPress={() => setIsPicking(true)} />
          </StateView>
        )}
      </LibraryGate>
      {isPicking && (
        <TrackPicker
          title="Choose tracks"
          mode="multiple"
          initialTrackIds={playlist.trackIds}
          onConfirm={saveTracks.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

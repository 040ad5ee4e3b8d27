import { router, useFocusEffect } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { useCallback, useDeferredValue, useState, type ReactNode } from "react";

import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import ImportButton from "@/components/import/ImportButton";
import LibraryGate from "@/components/library/LibraryGate";
import LibraryList from "@/components/library/list/LibraryList";
import SelectionActions from "@/components/library/list/SelectionActions";
import SelectionHeader from "@/components/library/list/SelectionHeader";
import { usePaneTrack } from "@/components/library/list/use-pane-track";
import { openTrack } from "@/components/library/navigation";
import TrackDetail from "@/components/library/track/TrackDetail";
import TrackRow from "@/components/library/TrackRow";
import { useTrackQuery } from "@/components/library/use-track-query";
import { useTrackSelection } from "@/components/library/use-track-selection";
import IconButton from "@/components/ui/IconButton";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import SplitView from "@/components/ui/SplitView";
import StateView from "@/components/ui/StateView";
import type { Track } from "@/lib/library/track";
import { DEFAULT_TRACK_QUERY } from "@/lib/library/track-query";
import { tracksByIdAtom } from "@/lib/library/track-store";

const trackCountAtom = atom((get) => get(tracksByIdAtom).size);

export default function LibraryScreen(): ReactNode {
  const isWideLayout = useIsWideLayout();
  const trackCount = useAtomValue(trackCountAtom);
  const [query, setQuery] = useState(DEFAULT_TRACK_QUERY);
  const tracks = useTrackQuery(useDeferredValue(query));
  const [paneTrack, showInPane] = usePaneTrack(tracks);
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = useTrackSelection();
  const { selectedIds, toggleTrack, clearSelection } = selection;

  const startSelection = useCallback(
    (track: Track) => {
      setIsSelecting(true);
      toggleTrack(track);
    },
    [toggleTrack],
  );
  const endSelection = useCallback(() => {
    setIsSelecting(false);
    clearSelection();
  }, [clearSelection]);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  function renderRow(track: Track): ReactNode {
    return isSelecting ? (
      <TrackRow
        track={track}
        role="checkbox"
        isSelected={selectedIds.has(track.id)}
        onPress={toggleTrack}
        onLongPress={toggleTrack}
      />
    ) : (
      <TrackRow
        track={track}
        isSelected={isWideLayout && track.id === paneTrack?.id}
        onPress={isWideLayout ? showInPane : openTrack}
        onLongPress={startSelection}
      />
    );
  }

  return (
    <Screen
      isTab
      footer={
        isSelecting && (
          <SelectionActions selectedIds={selectedIds} onDone={endSelection} />
        )
      }
    >
      <SplitView detail={paneTrack ? <TrackDetail track={paneTrack} /> : null}>
        {isSelecting ? (
          <SelectionHeader
            selection={selection}
            listedTracks={tracks}
            onClose={endSelection}
          />
        ) : (
          <ScreenHeader title="Library" leading="logo">
            <IconButton
              symbol="playlists"
              label="Playlists"
              onPress={() => router.navigate("/playlists")}
            />
            <ImportButton isInToolbar />
          </ScreenHeader>
        )}
        <LibraryGate>
          {trackCount === 0 ? (
            <StateView
              artwork="folder-music-outline"
              title="Your library is empty"
              message="Import your dance music as files or a whole folder. The app finds each track's dance and tempo, and your originals stay untouched."
            >
              <ImportButton label="Import music" />
            </StateView>
          ) : (
            <LibraryList
              libraryTrackCount={trackCount}
              query={query}
              tracks={tracks}
              renderRow={renderRow}
              onQueryChange={setQuery}
              onStartSelection={
                isSelecting ? undefined : () => setIsSelecting(true)
              }
            />
          )}
        </LibraryGate>
      </SplitView>
    </Screen>
  );
}

import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import { useDoubleTapCheck } from "@/components/hooks/use-double-tap-check";
import { openTrack } from "@/components/library/navigation";
import { formatPlaylistTotals } from "@/components/library/playlists/playlist-text";
import TrackRow from "@/components/library/TrackRow";
import { useTrackQuery } from "@/components/library/use-track-query";
import CardList from "@/components/ui/CardList";
import IconButton from "@/components/ui/IconButton";
import SectionLabel from "@/components/ui/SectionLabel";
import { removeTracksFromPlaylist } from "@/lib/library/playlist-actions";
import type { Playlist } from "@/lib/library/playlist-store";
import type { Track } from "@/lib/library/track";
import {
  DEFAULT_TRACK_QUERY,
  EMPTY_FILTERS,
  type TrackQuery,
} from "@/lib/library/track-query";
import { showMessage } from "@/lib/messages";
import { SPACING } from "@/lib/theme";

/** Rounds choose at random, so the tracks are grouped by dance, not ordered. */
export default function PlaylistTracks({
  playlist: { id },
}: {
  playlist: Playlist;
}): ReactNode {
  const query = useMemo<TrackQuery>(
    () => ({
      ...DEFAULT_TRACK_QUERY,
      filters: { ...EMPTY_FILTERS, playlistIds: [id] },
      order: "dance",
    }),
    [id],
  );
  const tracks = useTrackQuery(query);
  const isDoubleTap = useDoubleTapCheck();
  const removal = useAction(async (context, track: Track) => {
    if (!isDoubleTap()) {
      await removeTracksFromPlaylist(context, id, [track.id]);
      showMessage(context.store, `Removed “${track.title}”`);
    }
  });

  return (
    <CardList
      items={tracks}
      header={
        <View style={styles.header}>
          <SectionLabel title={formatPlaylistTotals(tracks)} />
        </View>
      }
      renderRow={(track) => (
        <View style={styles.row}>
          <View style={styles.track}>
            <TrackRow track={track} onPress={openTrack} />
          </View>
          <IconButton
            icon="minus-circle-outline"
            variant="plain"
            label={`Remove ${track.title}`}
            onPress={() => removal.run(track)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center" },
  track: { flex: 1, marginRight: -SPACING.md },
});

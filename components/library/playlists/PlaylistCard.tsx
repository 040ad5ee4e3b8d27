import { useAtomValue } from "jotai";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { openPlaylist } from "@/components/library/navigation";
import { formatPlaylistTotals } from "@/components/library/playlists/playlist-text";
import Card from "@/components/ui/Card";
import DanceTileStrip from "@/components/ui/DanceTileStrip";
import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import Touchable from "@/components/ui/Touchable";
import { DANCE_IDS } from "@/lib/dances/catalog";
import type { Playlist } from "@/lib/library/playlist-store";
import { tracksByIdAtom } from "@/lib/library/track-store";
import { SPACING } from "@/lib/theme";

/** Shows which dances `playlist` has music for, and opens it. */
export default function PlaylistCard({
  playlist,
}: {
  playlist: Playlist;
}): ReactNode {
  const tracksById = useAtomValue(tracksByIdAtom);
  const { totals, danceIds } = useMemo(() => {
    const tracks = playlist.trackIds.flatMap((id) => tracksById.get(id) ?? []);
    const trackDanceIds = new Set(tracks.map(({ danceId }) => danceId));
    return {
      totals: formatPlaylistTotals(tracks),
      danceIds: DANCE_IDS.filter((id) => trackDanceIds.has(id)),
    };
  }, [playlist, tracksById]);

  return (
    <Card isPadded={false}>
      <Touchable
        onPress={() => openPlaylist(playlist.id)}
        style={styles.content}
      >
        <Row
          title={playlist.name}
          subtitle={totals}
          trailing={<Icon name="chevron-right" />}
        />
        {danceIds.length > 0 && (
          <View style={styles.dances}>
            <DanceTileStrip danceIds={danceIds} size={28} />
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.xs },
  dances: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

import { useFocusEffect } from "expo-router";
import { useAtomValue } from "jotai";
import { useCallback, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import { useAppContext } from "@/components/hooks/use-app-context";
import { useDoubleTapCheck } from "@/components/hooks/use-double-tap-check";
import PreviewSeekBar from "@/components/library/track/PreviewSeekBar";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import DanceTile from "@/components/ui/DanceTile";
import IconButton from "@/components/ui/IconButton";
import type { Track } from "@/lib/library/track";
import {
  pausePreview,
  playPreview,
  previewStateAtom,
  stopPreview,
} from "@/lib/playback/preview-player";
import { RADIUS, SPACING } from "@/lib/theme";

const MAX_LARGE_TITLE_LENGTH = 36;

/** Names `track` and plays it, until the card is unmounted or its screen is left. */
export default function PreviewCard({ track }: { track: Track }): ReactNode {
  const context = useAppContext();
  const preview = useAtomValue(previewStateAtom);
  const isPreviewed = preview?.trackId === track.id;
  const isPlaying = isPreviewed && preview.isPlaying;
  const tagText = [track.artist, track.album, track.genre]
    .filter(Boolean)
    .join(" · ");
  const play = useAction(() => playPreview(context, track.id));
  const isDoubleTap = useDoubleTapCheck();

  function togglePreview(): void {
    if (isDoubleTap()) {
      return;
    }
    if (isPlaying) {
      pausePreview(context);
    } else {
      play.run();
    }
  }

  useFocusEffect(
    useCallback(
      () => () => {
        // The next screen may already have started the preview of its track.
        if (context.store.get(previewStateAtom)?.trackId === track.id) {
          stopPreview(context);
        }
      },
      [context, track.id],
    ),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <DanceTile danceId={track.danceId} size={56} />
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={
              track.title.length > MAX_LARGE_TITLE_LENGTH
                ? "rowTitle"
                : "cardTitle"
            }
            numberOfLines={4}
          >
            {track.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {track.isMissing ? tagText : tagText || track.sourcePath}
          </AppText>
        </View>
        <IconButton
          icon={isPlaying ? "pause" : "play"}
          label={isPlaying ? "Pause preview" : "Play preview"}
          variant="primary"
          onPress={togglePreview}
          style={styles.playButton}
        />
      </View>
      {track.isMissing ? (
        <AppText variant="secondary" style={styles.path}>
          Imported from {track.sourcePath}
        </AppText>
      ) : (
        <PreviewSeekBar track={track} isPreviewed={isPreviewed} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  path: { paddingVertical: SPACING.md },
  playButton: { borderRadius: RADIUS.pill },
});

import { useEffect, useEffectEvent, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import DanceGrid from "@/components/library/DanceGrid";
import PreviewCard from "@/components/library/track/PreviewCard";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import IconButton from "@/components/ui/IconButton";
import ProgressBar from "@/components/ui/ProgressBar";
import ScreenContent from "@/components/ui/ScreenContent";
import SplitView from "@/components/ui/SplitView";
import ToolbarButton from "@/components/ui/ToolbarButton";
import { formatDanceName, type DanceId } from "@/lib/dances/catalog";
import { formatInteger } from "@/lib/format";
import type { Track } from "@/lib/library/track";
import { playPreview } from "@/lib/playback/preview-player";
import { SPACING } from "@/lib/theme";

/** The preview starts after the intro, where the rhythm can be heard. */
const PREVIEW_START_FRACTION = 0.2;

type AssignStepProps = {
  track: Track;
  index: number;
  stepCount: number;
  onAssign(danceId: DanceId | null): void;
  onIndexChange(index: number): void;
};

export default function AssignStep({
  track,
  index,
  stepCount,
  onAssign,
  onIndexChange,
}: AssignStepProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isSplit = useIsWideLayout() && width > height;
  const play = useAction((context) =>
    playPreview(context, track.id, track.durationSec * PREVIEW_START_FRACTION),
  );
  const startPreview = useEffectEvent(() => {
    if (!track.isMissing) {
      play.run();
    }
  });
  useEffect(() => {
    // Deferred, because the Library's pane stops its track's preview on blur,
    // which follows this mount.
    const timeoutId = setTimeout(() => startPreview(), 0);
    return () => clearTimeout(timeoutId);
  }, []);

  const danceCard = (
    <Card style={styles.dances}>
      <DanceGrid selectedId={track.danceId} onSelect={onAssign} />
      <Button
        label="Not dance music"
        variant="tonal"
        onPress={() => onAssign(null)}
      />
    </Card>
  );

  return (
    <SplitView
      detail={isSplit ? <ScreenContent>{danceCard}</ScreenContent> : null}
    >
      <ScreenContent>
        <View style={styles.progressRow}>
          <IconButton
            icon="skip-previous"
            label="Previous track"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <View style={styles.progress}>
            <AppText variant="label" color="textMuted" aria-live="polite">
              Track {formatInteger(index + 1)} of {formatInteger(stepCount)}
            </AppText>
            <ProgressBar label="Tracks sorted" fraction={index / stepCount} />
          </View>
          <ToolbarButton
            label="Skip"
            icon="skip-next"
            compactIcon="skip-next"
            variant="outlined"
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
        <PreviewCard track={track} />
        {track.needsDanceReview && track.danceId && (
          <Banner
            icon="help-circle-outline"
            text={`The title suggests ${formatDanceName(track.danceId)}.`}
            action={{
              label: "That's right",
              onPress: () => onAssign(track.danceId),
            }}
          />
        )}
        {!isSplit && danceCard}
      </ScreenContent>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.xs },
  dances: { padding: SPACING.sm, gap: SPACING.sm },
});

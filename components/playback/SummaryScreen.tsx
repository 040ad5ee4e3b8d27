import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAction } from "@/components/hooks/use-action";
import { useAppContext } from "@/components/hooks/use-app-context";
import SummaryHeader from "@/components/playback/SummaryHeader";
import SummaryTrackRow from "@/components/playback/SummaryTrackRow";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import Screen from "@/components/ui/Screen";
import Section from "@/components/ui/Section";
import { lockedAreasAtom } from "@/lib/lock/lock-guard";
import type { RoundSummary } from "@/lib/playback/round-atoms";
import { dismissRoundSummary, startRound } from "@/lib/playback/round-controls";
import { CENTERED_COLUMN, PLAYBACK_GRADIENTS, SPACING } from "@/lib/theme";

export default function SummaryScreen({
  summary,
}: {
  summary: RoundSummary;
}): ReactNode {
  const context = useAppContext();
  const insets = useSafeAreaInsets();
  const restartRound = useAction(() => startRound(context, summary.templateId));
  const isLibraryLocked =
    useAtomValue(lockedAreasAtom).includes("libraryEditing");
  return (
    <Screen
      statusBarColor={PLAYBACK_GRADIENTS.dance[0]}
      footer={
        <ButtonRow>
          <Button label="Again" variant="tonal" onPress={restartRound.run} />
          <Button label="Done" onPress={() => dismissRoundSummary(context)} />
        </ButtonRow>
      }
    >
      <StatusBar style="light" />
      {/* The gradient reaches the edges beside a notch. */}
      <ScrollView
        tabIndex={0}
        style={{ marginLeft: -insets.left, marginRight: -insets.right }}
      >
        <SummaryHeader summary={summary} />
        <View style={styles.content}>
          {summary.logErrorMessage !== null && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              text={summary.logErrorMessage}
            />
          )}
          {summary.playedTracks.length > 0 && (
            <Section
              title={isLibraryLocked ? "The music" : "Rate the music"}
              footnote={
                isLibraryLocked
                  ? "Ratings can't be changed while the library is locked."
                  : undefined
              }
            >
              {summary.playedTracks.map((playedTrack) => (
                <SummaryTrackRow
                  key={playedTrack.track.id}
                  {...playedTrack}
                  isReadOnly={isLibraryLocked}
                />
              ))}
            </Section>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CENTERED_COLUMN,
    gap: SPACING.md,
    padding: SPACING.md,
  },
});

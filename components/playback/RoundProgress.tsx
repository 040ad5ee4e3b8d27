import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import ProgressSegment from "@/components/playback/stage/ProgressSegment";
import StageText from "@/components/playback/stage/StageText";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { roundCountdownAtom, type RoundView } from "@/lib/playback/round-atoms";
import { FONTS, SPACING } from "@/lib/theme";

type RoundProgressProps = Pick<RoundView, "template" | "phase">;

/** One segment for each dance of the round. */
export default function RoundProgress({
  template,
  phase,
}: RoundProgressProps): ReactNode {
  const currentIndex = phase.dance.danceIndex;
  return (
    <View
      accessible
      role="img"
      aria-label={`Dance ${currentIndex + 1} of ${template.danceIds.length}`}
      style={styles.segments}
    >
      {template.danceIds.map((danceId, index) => (
        <View key={index} style={styles.segment}>
          {index === currentIndex ? (
            <CurrentSegment template={template} phase={phase} />
          ) : (
            <ProgressSegment
              color="text"
              fraction={index < currentIndex ? 1 : 0}
            />
          )}
          <StageText
            maxFontSizeMultiplier={1}
            color={index === currentIndex ? "accent" : "textMuted"}
            style={styles.code}
          >
            {DEFAULT_DANCES[danceId].code}
          </StageText>
        </View>
      ))}
    </View>
  );
}

function CurrentSegment({ template, phase }: RoundProgressProps): ReactNode {
  const { phaseProgress } = useAtomValue(roundCountdownAtom);
  const heatProgress = phase.kind === "dance" ? phaseProgress : 0;
  return (
    <ProgressSegment
      color="accent"
      fraction={(phase.dance.heatIndex + heatProgress) / template.heatCount}
    />
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: "row", gap: SPACING.xs },
  segment: { flex: 1, gap: SPACING.xs },
  code: { fontFamily: FONTS.display, textAlign: "center" },
});

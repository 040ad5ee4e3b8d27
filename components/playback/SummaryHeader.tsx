import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsShortLayout } from "@/components/hooks/use-is-short-layout";
import GradientFill from "@/components/playback/stage/GradientFill";
import StageText from "@/components/playback/stage/StageText";
import StageTitle from "@/components/playback/stage/StageTitle";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import Icon from "@/components/ui/Icon";
import { formatDuration } from "@/lib/format";
import type { RoundSummary } from "@/lib/playback/round-atoms";
import {
  MAX_CONTENT_WIDTH,
  PLAYBACK_COLORS,
  PLAYBACK_GRADIENTS,
  SPACING,
} from "@/lib/theme";

export default function SummaryHeader({
  summary,
}: {
  summary: RoundSummary;
}): ReactNode {
  const { danceCount, dancedSec, totalSec, templateName } = summary;
  const isShortLayout = useIsShortLayout();
  const { scale } = useStageMetrics();
  return (
    <View
      style={[
        styles.header,
        { gap: SPACING.md * scale, paddingVertical: SPACING.xl * scale },
      ]}
    >
      <GradientFill gradient="dance" />
      {!isShortLayout && (
        <Icon
          name="trophy"
          size={56 * scale}
          fixedColor={PLAYBACK_COLORS.accent}
        />
      )}
      <StageTitle text="Final complete" baseFontSize={48} />
      <StageText color="textMuted" style={styles.centered}>
        {templateName}
      </StageText>
      <View style={styles.figures}>
        <Figure
          value={String(danceCount)}
          label={danceCount === 1 ? "dance" : "dances"}
        />
        <Figure value={formatDuration(dancedSec)} label="danced" />
        <Figure value={formatDuration(totalSec)} label="in all" />
      </View>
    </View>
  );
}

function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <StageText variant="largeNumber" maxFontSizeMultiplier={1.3}>
        {value}
      </StageText>
      <StageText variant="secondary" color="textMuted">
        {label}
      </StageText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
    backgroundColor: PLAYBACK_GRADIENTS.dance[0],
  },
  centered: { textAlign: "center" },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: SPACING.md,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
  },
  figure: { alignItems: "center" },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import StatusLabel from "@/components/log/StatusLabel";
import AppText from "@/components/ui/AppText";
import DanceTileStrip from "@/components/ui/DanceTileStrip";
import Touchable from "@/components/ui/Touchable";
import { formatApproximateDuration, formatCount } from "@/lib/format";
import type { LogSummary } from "@/lib/log/log-days";
import { formatTimeOfDay, STATUS_LABELS } from "@/lib/log/log-labels";
import { joinSummaryParts } from "@/lib/rounds/template-summary";
import { SPACING } from "@/lib/theme";

type LogEntryRowProps = {
  summary: LogSummary;
  isSelected: boolean;
  onPress(): void;
};

export default function LogEntryRow({
  summary,
  isSelected,
  onPress,
}: LogEntryRowProps): ReactNode {
  const colors = useColors();
  const { templateName, status, danceIds, roundCount } = summary;
  const startTime = formatTimeOfDay(summary.startedAt);
  const totals = joinSummaryParts([
    roundCount > 1 && formatCount(roundCount, "round"),
    formatCount(summary.danceCount, "dance"),
    formatApproximateDuration(summary.dancedSec),
  ]);
  return (
    <Touchable
      aria-label={`${templateName}, ${startTime}, ${STATUS_LABELS[status]}, ${totals}`}
      aria-current={isSelected}
      onPress={onPress}
      style={[
        styles.row,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <View style={[styles.line, styles.heading]}>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
          {templateName}
        </AppText>
        <AppText variant="secondary">{startTime}</AppText>
      </View>
      {danceIds.length > 0 && <DanceTileStrip danceIds={danceIds} size={28} />}
      <View style={[styles.line, styles.wrapping]}>
        <AppText variant="secondary">{totals}</AppText>
        <StatusLabel status={status} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  heading: { alignItems: "baseline" },
  wrapping: { flexWrap: "wrap" },
  name: { flex: 1 },
});

import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import ProgressBar from "@/components/ui/ProgressBar";
import { analysisProgressAtom } from "@/lib/analysis/analysis-queue";
import { formatInteger } from "@/lib/format";
import { SPACING } from "@/lib/theme";

export default function AnalysisStatus(): ReactNode {
  const progress = useAtomValue(analysisProgressAtom);
  if (progress === null) {
    return null;
  }
  const { completedCount, totalCount, isPaused } = progress;
  return (
    <View style={styles.status}>
      <View style={styles.labels}>
        <AppText variant="secondary" style={styles.activity}>
          {isPaused
            ? "Measuring waits while music plays"
            : "Measuring tempo and volume"}
        </AppText>
        <AppText variant="label" color="textMuted">
          {formatInteger(completedCount)} of {formatInteger(totalCount)}
        </AppText>
      </View>
      <ProgressBar
        label="Tracks measured"
        fraction={completedCount / totalCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xs + 2, padding: SPACING.xs },
  labels: { flexDirection: "row", gap: SPACING.sm },
  activity: { flex: 1 },
});

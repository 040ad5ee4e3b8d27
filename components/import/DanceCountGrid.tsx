import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/components/hooks/use-is-large-text";
import AppText from "@/components/ui/AppText";
import DanceTile from "@/components/ui/DanceTile";
import { formatDanceName } from "@/lib/dances/catalog";
import { formatCount } from "@/lib/format";
import type { DanceCount } from "@/lib/library/import/import-summary";
import { SPACING } from "@/lib/theme";

export default function DanceCountGrid({
  danceCounts,
}: {
  danceCounts: readonly DanceCount[];
}): ReactNode {
  const cellWidth = useIsLargeText() ? "100%" : "50%";
  return (
    <View style={styles.grid}>
      {danceCounts.map(({ danceId, trackCount }) => {
        const name = formatDanceName(danceId);
        const count = formatCount(trackCount, "track");
        return (
          <View
            key={danceId}
            accessible
            role="group"
            aria-label={`${name}, ${count}`}
            style={[styles.cell, { width: cellWidth }]}
          >
            <DanceTile danceId={danceId} size={36} />
            <View style={styles.text}>
              <AppText variant="label">{name}</AppText>
              <AppText variant="secondary">{count}</AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  cell: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  text: { flex: 1 },
});

import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import AppText from "@/components/ui/AppText";
import DanceTile from "@/components/ui/DanceTile";
import { dancesAtom } from "@/lib/dances/dance-store";
import {
  formatDanceNameInStyle,
  formatTempoRange,
} from "@/lib/rounds/dance-summary";
import { settingsAtom } from "@/lib/settings/settings-store";
import { SPACING } from "@/lib/theme";

/** The minimum and maximum tempo that the filter leaves for each dance. */
export default function TempoRangeList({
  tolerancePct,
}: {
  tolerancePct: number;
}): ReactNode {
  const { danceIds, style } = useEditedTemplate();
  const dances = useAtomValue(dancesAtom);
  const { tempoUnit } = useAtomValue(settingsAtom);
  return (
    <View style={styles.list}>
      {Array.from(new Set(danceIds), (danceId) => (
        <View key={danceId} accessible style={styles.row}>
          <DanceTile danceId={danceId} size={26} />
          <AppText variant="secondary" style={styles.name}>
            {formatDanceNameInStyle(danceId, style)}
          </AppText>
          <AppText variant="label" style={styles.range}>
            {formatTempoRange(dances[danceId], tolerancePct, tempoUnit)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1 },
  range: { fontVariant: ["tabular-nums"] },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { formatInteger } from "@/lib/format";
import type { ImportSummary } from "@/lib/library/import/import-summary";
import { SPACING, type ColorName } from "@/lib/theme";

type Total = { count: number; label: string; color: ColorName };

export default function ImportTotals({
  summary,
}: {
  summary: ImportSummary;
}): ReactNode {
  const totals: Total[] = [
    { count: summary.importedCount, label: "imported", color: "success" },
    { count: summary.relinkedCount, label: "found again", color: "success" },
    {
      count: summary.duplicateCount,
      label: "already in the library",
      color: "text",
    },
    { count: summary.rejections.length, label: "not imported", color: "error" },
  ];
  return (
    <View style={styles.row}>
      {totals
        .filter(({ count }) => count > 0)
        .map(({ count, label, color }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${formatInteger(count)} ${label}`}
            style={styles.total}
          >
            <AppText variant="largeNumber" color={color}>
              {formatInteger(count)}
            </AppText>
            <AppText variant="secondary" style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  total: { flexGrow: 1, flexBasis: 88, alignItems: "center" },
  label: { textAlign: "center" },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { SPACING, type ColorName } from "@/lib/theme";

type Statistic = { value: string; label: string; color?: ColorName };

type StatisticsProps = {
  items: readonly Statistic[];
  /** Spreads the items over the width. Otherwise they start at the left. */
  isCentered?: boolean;
};

/** A row of large numbers, each above its label. */
export default function Statistics({
  items,
  isCentered = false,
}: StatisticsProps): ReactNode {
  return (
    <View style={[styles.row, isCentered && styles.centeredRow]}>
      {items.map(({ value, label, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={isCentered && styles.centeredItem}
        >
          <AppText
            variant="largeNumber"
            color={color}
            maxFontSizeMultiplier={1.3}
            style={styles.value}
          >
            {value}
          </AppText>
          <AppText variant="secondary">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
  },
  centeredRow: { columnGap: SPACING.md },
  centeredItem: { flexGrow: 1, alignItems: "center" },
  value: { fontSize: 34, lineHeight: 40 },
});

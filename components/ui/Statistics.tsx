import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { SPACING } from "@/lib/theme";

type StatisticsProps = { items: readonly { value: string; label: string }[] };

/** A row of large numbers, each above its label. */
export default function Statistics({ items }: StatisticsProps): ReactNode {
  return (
    <View style={styles.row}>
      {items.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
        >
          <AppText variant="largeNumber" style={styles.value}>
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
  value: { fontSize: 34, lineHeight: 40 },
});

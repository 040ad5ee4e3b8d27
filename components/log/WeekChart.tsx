import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import { formatCount } from "@/lib/format";
import type { WeekTotals } from "@/lib/log/log-weeks";
import { SPACING } from "@/lib/theme";

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 52;
const PAST_WEEK_OPACITY = 0.35;

/** The minutes danced in each of `weeks`, whose last one is the current week. */
export default function WeekChart({
  weeks,
}: {
  weeks: readonly WeekTotals[];
}): ReactNode {
  const colors = useColors();
  const maxMinutes = Math.max(1, ...weeks.map((week) => week.dancedMinutes));
  const description = weeks.map(
    ({ startDate, dancedMinutes }) =>
      `week of ${format(startDate, "d MMMM")}, ${formatCount(dancedMinutes, "minute")}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Time danced: ${description.join("; ")}`}
      style={styles.chart}
    >
      <View style={styles.columns}>
        {weeks.map(({ dancedMinutes }, index) => {
          const isCurrent = index === weeks.length - 1;
          const height = (dancedMinutes / maxMinutes) * MAX_BAR_HEIGHT;
          return (
            <View key={index} style={styles.column}>
              <AppText
                variant="caption"
                color={isCurrent ? "primary" : "textMuted"}
                allowFontScaling={false}
                style={styles.value}
              >
                {dancedMinutes > 0 ? dancedMinutes : ""}
              </AppText>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(MIN_BAR_HEIGHT, height),
                    backgroundColor: colors.primary,
                    opacity: isCurrent ? 1 : PAST_WEEK_OPACITY,
                  },
                ]}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.axis}>
        <AppText variant="secondary" style={styles.caption}>
          Minutes, last {weeks.length} weeks
        </AppText>
        <AppText variant="label" color="primary">
          Now
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  columns: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, gap: 2 },
  value: { textAlign: "center" },
  bar: { marginHorizontal: 3, borderRadius: SPACING.xs },
  caption: { flex: 1 },
  axis: {
    flexDirection: "row",

    columnGap: SPACING.sm,
    paddingHorizontal: 3,
  },
});

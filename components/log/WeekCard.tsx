import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import WeekChart from "@/components/log/WeekChart";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Statistics from "@/components/ui/Statistics";
import { formatInteger } from "@/lib/format";
import type { WeekTotals } from "@/lib/log/log-weeks";
import { SPACING } from "@/lib/theme";

export default function WeekCard({
  weeks,
}: {
  weeks: readonly WeekTotals[];
}): ReactNode {
  const { roundCount = 0, dancedMinutes = 0 } = weeks.at(-1) ?? {};
  return (
    <Card>
      <View style={styles.totals}>
        <AppText role="heading" variant="sectionLabel">
          This week
        </AppText>
        <Statistics
          items={[
            {
              value: formatInteger(roundCount),
              label: roundCount === 1 ? "round" : "rounds",
            },
            {
              value: formatInteger(dancedMinutes),
              label: dancedMinutes === 1 ? "minute danced" : "minutes danced",
            },
          ]}
        />
      </View>
      <WeekChart weeks={weeks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.xs },
});

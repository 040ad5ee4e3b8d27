import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import DateTile from "@/components/log/DateTile";
import Row from "@/components/ui/Row";
import RowGroupItem from "@/components/ui/RowGroupItem";
import { formatApproximateDuration, formatCount } from "@/lib/format";
import type { LogDay } from "@/lib/log/log-days";
import { formatDayName, formatFullDate } from "@/lib/log/log-labels";
import { sumLogTotals } from "@/lib/log/log-totals";
import { SPACING } from "@/lib/theme";

type DayHeaderProps = { day: LogDay; nowMs: number };

/** The top of a day's card. */
export default function DayHeader({ day, nowMs }: DayHeaderProps): ReactNode {
  const { roundCount, dancedSec } = sumLogTotals(day.summaries);
  const totals = `${formatCount(roundCount, "round")} · ${formatApproximateDuration(dancedSec)} danced`;
  return (
    <View style={styles.header}>
      <RowGroupItem isFirst isLast={false}>
        <View
          accessible
          role="heading"
          aria-label={`${formatFullDate(day.date)}, ${totals}`}
          style={styles.content}
        >
          <Row
            leading={<DateTile date={day.date} />}
            title={formatDayName(day.date, nowMs)}
            subtitle={totals}
          />
        </View>
      </RowGroupItem>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md },
  content: { paddingVertical: SPACING.xs },
});

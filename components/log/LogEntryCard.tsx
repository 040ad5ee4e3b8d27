import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import DateTile from "@/components/log/DateTile";
import StatusLabel from "@/components/log/StatusLabel";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import IconButton from "@/components/ui/IconButton";
import Statistics from "@/components/ui/Statistics";
import { formatDuration, formatInteger } from "@/lib/format";
import type { LogEntry } from "@/lib/log/log-entry";
import { formatFullDate, formatTimeOfDay } from "@/lib/log/log-labels";
import { computeLogTotals } from "@/lib/log/log-totals";
import { SPACING } from "@/lib/theme";

type LogEntryCardProps = { entry: LogEntry; onDelete(): void };

export default function LogEntryCard({
  entry,
  onDelete,
}: LogEntryCardProps): ReactNode {
  const { templateName, startedAt, endedAt, status } = entry;
  const { danceCount, dancedSec } = computeLogTotals(entry.items);
  // The clock can be set back during a round.
  const totalSec = Math.max(dancedSec, differenceInSeconds(endedAt, startedAt));
  return (
    <Card>
      <View style={styles.heading}>
        <DateTile date={new Date(startedAt)} />
        <View style={styles.text}>
          <AppText role="heading" variant="cardTitle">
            {templateName}
          </AppText>
          <StatusLabel status={status} />
        </View>
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label="Delete this entry"
          onPress={onDelete}
          style={styles.deleteButton}
        />
      </View>
      <View style={styles.time}>
        <AppText variant="label">{formatFullDate(startedAt)}</AppText>
        <AppText variant="secondary">
          {formatTimeOfDay(startedAt)} to {formatTimeOfDay(endedAt)}
        </AppText>
      </View>
      <Divider bold />
      <Statistics
        isCentered
        items={[
          {
            value: formatInteger(danceCount),
            label: danceCount === 1 ? "dance" : "dances",
          },
          { value: formatDuration(dancedSec), label: "danced" },
          { value: formatDuration(totalSec), label: "in all" },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  deleteButton: { marginHorizontal: -SPACING.sm },
  time: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});

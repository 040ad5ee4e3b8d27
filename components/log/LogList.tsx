import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import DayHeader from "@/components/log/DayHeader";
import LogEntryRow from "@/components/log/LogEntryRow";
import LogExportButtons from "@/components/log/LogExportButtons";
import type { LogOverview } from "@/components/log/use-log-overview";
import WeekCard from "@/components/log/WeekCard";
import RowGroupItem from "@/components/ui/RowGroupItem";
import Spinner from "@/components/ui/Spinner";
import type { LogDay, LogSummary } from "@/lib/log/log-days";
import { SPACING } from "@/lib/theme";

/** In screen heights from the end. */
const LOAD_MORE_THRESHOLD = 3;

/** A day's header has no `summary`. */
type ListItem = { day: LogDay; summary?: LogSummary };

type LogListProps = {
  overview: LogOverview;
  selectedEntryId: string | undefined;
  onOpenEntry(entryId: string): void;
};

export default function LogList({
  overview,
  selectedEntryId,
  onOpenEntry,
}: LogListProps): ReactNode {
  const { days, weeks, hasMore, readAtMs, loadMore } = overview;
  const items = useMemo(
    () =>
      days.flatMap((day): ListItem[] => [
        { day },
        ...day.summaries.map((summary) => ({ day, summary })),
      ]),
    [days],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ day, summary }) => summary?.id ?? day.date.toISOString()}
      getItemType={({ summary }) => (summary ? "entry" : "day")}
      // A new entry at the top must be visible, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={hasMore ? loadMore : undefined}
      onEndReachedThreshold={LOAD_MORE_THRESHOLD}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <WeekCard weeks={weeks} />
          <LogExportButtons />
        </View>
      }
      ListFooterComponent={hasMore ? <Spinner size="small" /> : null}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: { day, summary } }) =>
        summary ? (
          <RowGroupItem
            isFirst={false}
            isLast={summary === day.summaries.at(-1)}
          >
            <LogEntryRow
              summary={summary}
              isSelected={summary.id === selectedEntryId}
              onPress={() => onOpenEntry(summary.id)}
            />
          </RowGroupItem>
        ) : (
          <DayHeader day={day} nowMs={readAtMs} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md },
  footer: { paddingTop: SPACING.lg },
});

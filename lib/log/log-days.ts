import { startOfDay } from "date-fns/startOfDay";

import type { AppContext } from "@/lib/app-context";
import type { DanceId } from "@/lib/dances/catalog";
import type { LogEntry } from "@/lib/log/log-entry";
import { mapLogEntries, readStartTimeAtIndex } from "@/lib/log/log-queries";
import { computeLogTotals, type LogTotals } from "@/lib/log/log-totals";

/** What the list shows of an entry, which can have hundreds of items. */
export type LogSummary = Omit<LogEntry, "items"> &
  LogTotals & {
    /** The dances that were reached, once each for all rounds and heats. */
    danceIds: DanceId[];
  };

export type LogDay = {
  /** Local midnight. */
  date: Date;
  /** Newest first. */
  summaries: LogSummary[];
};

export type RecentDays = {
  /** Newest first. */
  days: LogDay[];
  /** False when `days` is known to be the whole log. */
  hasMore: boolean;
};

export function summarizeLogEntry({ items, ...fields }: LogEntry): LogSummary {
  const danceIdsByIndex = new Map(
    items.map((item) => [item.danceIndex, item.danceId]),
  );
  return {
    ...fields,
    ...computeLogTotals(items),
    danceIds: Array.from(danceIdsByIndex.values()),
  };
}

/**
 * Reads the newest `minEntryCount` entries and the rest of the last one's local
 * day, so that the totals of every day are complete.
 */
export async function readRecentDays(
  context: AppContext,
  minEntryCount: number,
): Promise<RecentDays> {
  const lastStartTime = await readStartTimeAtIndex(context, minEntryCount - 1);
  const summaries = await mapLogEntries(
    context,
    lastStartTime ? { from: startOfDay(lastStartTime) } : {},
    summarizeLogEntry,
  );
  return { days: groupByDay(summaries), hasMore: lastStartTime !== null };
}

function groupByDay(summaries: readonly LogSummary[]): LogDay[] {
  const days: LogDay[] = [];
  for (const summary of summaries) {
    const startTime = new Date(summary.startedAt);
    let day = days.at(-1);
    if (!day || startTime < day.date) {
      day = { date: startOfDay(startTime), summaries: [] };
      days.push(day);
    }
    day.summaries.push(summary);
  }
  return days;
}

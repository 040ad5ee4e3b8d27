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
  dancedSec: number;
};

export type LogPage = {
  /** Newest first. */
  days: LogDay[];
  /** The `before` of the next page, or `null` on the last page. */
  nextBefore: Date | null;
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
 * Reads at least `minEntryCount` entries that started before `before`. A page
 * holds whole local days, so the totals of its last day are complete.
 */
export async function readLogPage(
  context: AppContext,
  minEntryCount: number,
  before?: Date,
): Promise<LogPage> {
  const lastStartTime = await readStartTimeAtIndex(
    context,
    minEntryCount - 1,
    before,
  );
  const from = lastStartTime ? startOfDay(lastStartTime) : undefined;
  const summaries = await mapLogEntries(
    context,
    { from, before },
    summarizeLogEntry,
  );
  return { days: groupByDay(summaries), nextBefore: from ?? null };
}

function groupByDay(summaries: readonly LogSummary[]): LogDay[] {
  const days: LogDay[] = [];
  for (const summary of summaries) {
    const startTime = new Date(summary.startedAt);
    let day = days.at(-1);
    if (!day || startTime < day.date) {
      day = { date: startOfDay(startTime), summaries: [], dancedSec: 0 };
      days.push(day);
    }
    day.summaries.push(summary);
    day.dancedSec += summary.dancedSec;
  }
  return days;
}

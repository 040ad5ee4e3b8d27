import { addWeeks } from "date-fns/addWeeks";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { AppContext } from "@/lib/app-context";
import { mapLogEntries } from "@/lib/log/log-queries";
import { computeLogTotals } from "@/lib/log/log-totals";

const RECENT_WEEK_COUNT = 8;

export type WeekTotals = {
  /** Monday, local midnight. */
  startDate: Date;
  entryCount: number;
  /** Rounded to a whole number. */
  dancedMinutes: number;
};

/** Returns the totals of the recent weeks. The current week is the last one. */
export async function readRecentWeeks(
  context: AppContext,
): Promise<WeekTotals[]> {
  const currentWeekStart = startOfISOWeek(context.services.clock.getEpochMs());
  const weeks: WeekTotals[] = [];
  for (let offset = 1 - RECENT_WEEK_COUNT; offset <= 0; offset++) {
    const startDate = addWeeks(currentWeekStart, offset);
    const durationsSec = await mapLogEntries(
      context,
      { from: startDate, before: addWeeks(startDate, 1) },
      (entry) => computeLogTotals(entry.items).dancedSec,
    );
    const dancedSec = durationsSec.reduce((total, value) => total + value, 0);
    weeks.push({
      startDate,
      entryCount: durationsSec.length,
      dancedMinutes: Math.round(dancedSec / 60),
    });
  }
  return weeks;
}

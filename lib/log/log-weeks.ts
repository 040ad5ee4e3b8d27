import { addWeeks } from "date-fns/addWeeks";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { AppContext } from "@/lib/app-context";
import { mapLogEntries } from "@/lib/log/log-queries";
import { computeLogTotals, sumLogTotals } from "@/lib/log/log-totals";

const RECENT_WEEK_COUNT = 8;

export type WeekTotals = {
  /** Monday, local midnight. */
  startDate: Date;
  roundCount: number;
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
    const entryTotals = await mapLogEntries(
      context,
      { from: startDate, before: addWeeks(startDate, 1) },
      (entry) => computeLogTotals(entry.items),
    );
    const { roundCount, dancedSec } = sumLogTotals(entryTotals);
    weeks.push({
      startDate,
      roundCount,
      dancedMinutes: Math.round(dancedSec / 60),
    });
  }
  return weeks;
}

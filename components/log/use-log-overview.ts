import { useAtomValue } from "jotai";
import { useCallback, useState } from "react";

import { useLogQuery, type Query } from "@/components/log/use-log-query";
import type { AppContext } from "@/lib/app-context";
import { readRecentDays, type RecentDays } from "@/lib/log/log-days";
import { logRevisionAtom } from "@/lib/log/log-store";
import { readRecentWeeks, type WeekTotals } from "@/lib/log/log-weeks";

const INITIAL_ENTRY_COUNT = 50;

export type LogOverview = RecentDays & {
  weeks: WeekTotals[];
  readAtMs: number;
  /** Requests older entries. */
  loadMore(): void;
};

export function useLogOverview(): Query<LogOverview> {
  const [minEntryCount, setMinEntryCount] = useState(INITIAL_ENTRY_COUNT);
  const readOverview = useCallback(
    async (context: AppContext): Promise<LogOverview> => ({
      ...(await readRecentDays(context, minEntryCount)),
      weeks: await readRecentWeeks(context),
      readAtMs: context.services.clock.getEpochMs(),
      // Each read starts at the newest entry. Doubling keeps the total linear.
      loadMore: () => setMinEntryCount(minEntryCount * 2),
    }),
    [minEntryCount],
  );
  return useLogQuery(readOverview, useAtomValue(logRevisionAtom));
}

import { and, desc, eq, gte, lt, sql } from "drizzle-orm";

import type { AppContext } from "@/lib/app-context";
import { logEntriesTable } from "@/lib/database/schema";
import type { LogEntry } from "@/lib/log/log-entry";
import { createTimeSlicer } from "@/lib/time-slice";

const ENTRIES_PER_QUERY = 100;

const { id: idColumn, startedAt: startedAtColumn } = logEntriesTable;

/** Bounds on the start time: `from` is inclusive and `before` is exclusive. */
export type TimeRange = { from?: Date; before?: Date };

export async function readLogEntry(
  { database }: AppContext,
  entryId: string,
): Promise<LogEntry | null> {
  const [entry] = await database.runQuery((orm) =>
    orm.select().from(logEntriesTable).where(eq(idColumn, entryId)),
  );
  return entry ?? null;
}

/**
 * Returns `mapEntry` of each entry in `range`, newest first. It holds only one
 * batch of entries in memory, and yields to the event loop as it goes.
 */
export async function mapLogEntries<Result>(
  { database, services }: AppContext,
  range: TimeRange,
  mapEntry: (entry: LogEntry) => Result,
): Promise<Result[]> {
  const yieldIfSliceExpired = createTimeSlicer(services.clock);
  const results: Result[] = [];
  let lastEntry: LogEntry | undefined;
  do {
    const condition = and(
      range.from && gte(startedAtColumn, range.from.toISOString()),
      range.before && lt(startedAtColumn, range.before.toISOString()),
      lastEntry &&
        sql`(${startedAtColumn}, ${idColumn}) < (${lastEntry.startedAt}, ${lastEntry.id})`,
    );
    const entries = await database.runQuery((orm) =>
      orm
        .select()
        .from(logEntriesTable)
        .where(condition)
        .orderBy(desc(startedAtColumn), desc(idColumn))
        .limit(ENTRIES_PER_QUERY),
    );
    for (const entry of entries) {
      results.push(mapEntry(entry));
      await yieldIfSliceExpired();
    }
    lastEntry = entries[ENTRIES_PER_QUERY - 1];
  } while (lastEntry);
  return results;
}

/** Index 0 is the newest entry. Returns `null` past the oldest one. */
export async function readStartTimeAtIndex(
  { database }: AppContext,
  index: number,
): Promise<Date | null> {
  const [row] = await database.runQuery((orm) =>
    orm
      .select({ startedAt: startedAtColumn })
      .from(logEntriesTable)
      .orderBy(desc(startedAtColumn))
      .limit(1)
      .offset(index),
  );
  return row ? new Date(row.startedAt) : null;
}

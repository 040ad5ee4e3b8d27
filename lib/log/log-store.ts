import { desc } from "drizzle-orm";
import { atom } from "jotai/vanilla";

import type { AppContext, AppStore } from "@/lib/app-context";
import { upsertRows } from "@/lib/database/bulk";
import type { Transaction } from "@/lib/database/database";
import { logEntriesTable } from "@/lib/database/schema";
import type { LogEntry } from "@/lib/log/log-entry";

/** The log stays in SQLite. Readers query it again when this number changes. */
export const logRevisionAtom = atom(0);

/** Inserts or replaces `entries`. */
export async function writeLogEntries(
  store: AppStore,
  { orm, onCommit }: Transaction,
  entries: readonly LogEntry[],
): Promise<void> {
  await upsertRows(orm, logEntriesTable, entries);
  onCommit(() => publishLogChange(store));
}

export function publishLogChange(store: AppStore): void {
  store.set(logRevisionAtom, (revision) => revision + 1);
}

export async function readLatestLogEntry({
  database,
}: AppContext): Promise<LogEntry | null> {
  const [entry] = await database.runQuery((orm) =>
    orm
      .select()
      .from(logEntriesTable)
      .orderBy(desc(logEntriesTable.startedAt))
      .limit(1),
  );
  return entry ?? null;
}

import { eq, type SQL } from "drizzle-orm";

import type { AppContext } from "@/lib/app-context";
import { logEntriesTable } from "@/lib/database/schema";
import { requireUnlock } from "@/lib/lock/lock-guard";
import { publishLogChange } from "@/lib/log/log-store";

export function deleteLogEntry(
  context: AppContext,
  entryId: string,
): Promise<void> {
  return deleteMatchingEntries(context, eq(logEntriesTable.id, entryId));
}

export function deleteAllLogEntries(context: AppContext): Promise<void> {
  return deleteMatchingEntries(context, undefined);
}

async function deleteMatchingEntries(
  context: AppContext,
  condition: SQL | undefined,
): Promise<void> {
  await requireUnlock(context, "settings");
  await context.database.runTransaction(async ({ orm, onCommit }) => {
    await orm.delete(logEntriesTable).where(condition);
    onCommit(() => publishLogChange(context.store));
  });
}

import { eq } from "drizzle-orm";
import { atom } from "jotai/vanilla";

import type { AppContext, AppStore } from "@/lib/app-context";
import {
  DANCE_IDS,
  DEFAULT_DANCES,
  type DanceId,
  type DancesById,
} from "@/lib/dances/catalog";
import type { Transaction } from "@/lib/database/database";
import { dancesTable } from "@/lib/database/schema";

/** The catalog with the user's target tempi. */
export const dancesAtom = atom<DancesById>(DEFAULT_DANCES);

/** Seeds the dances that the database lacks, then loads all of them. */
export async function loadDances({
  database,
  store,
}: AppContext): Promise<void> {
  const rows = await database.runQuery(async (orm) => {
    const storedRows = await orm.select().from(dancesTable);
    if (storedRows.length < DANCE_IDS.length) {
      await orm
        .insert(dancesTable)
        .values(Object.values(DEFAULT_DANCES))
        .onConflictDoNothing();
    }
    return storedRows;
  });
  for (const { id, targetBpm } of rows) {
    publishTargetBpm(store, id, targetBpm);
  }
}

export async function writeTargetBpm(
  store: AppStore,
  { orm, onCommit }: Transaction,
  danceId: DanceId,
  targetBpm: number,
): Promise<void> {
  await orm
    .update(dancesTable)
    .set({ targetBpm })
    .where(eq(dancesTable.id, danceId));
  onCommit(() => publishTargetBpm(store, danceId, targetBpm));
}

function publishTargetBpm(
  store: AppStore,
  danceId: DanceId,
  targetBpm: number,
): void {
  store.set(dancesAtom, (dances) => ({
    ...dances,
    [danceId]: { ...dances[danceId], targetBpm },
  }));
}

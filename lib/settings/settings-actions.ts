import type { AppContext } from "@/lib/app-context";
import { DANCE_IDS, DEFAULT_DANCES, type DanceId } from "@/lib/dances/catalog";
import { writeTargetBpm } from "@/lib/dances/dance-store";
import { isValidBpm } from "@/lib/dances/tempo";
import { UserFacingError } from "@/lib/errors";
import { TEMPO_RANGE_MESSAGE } from "@/lib/library/typed-tempo";
import { requireUnlock } from "@/lib/lock/lock-guard";
import { writeSettings, type Settings } from "@/lib/settings/settings-store";

export async function updateSettings(
  context: AppContext,
  changes: Partial<Settings>,
): Promise<void> {
  await requireUnlock(context, "settings");
  await context.database.runTransaction((transaction) =>
    writeSettings(context.store, transaction, changes),
  );
}

export async function setTargetBpm(
  context: AppContext,
  danceId: DanceId,
  targetBpm: number,
): Promise<void> {
  await requireUnlock(context, "settings");
  if (!isValidBpm(targetBpm)) {
    throw new UserFacingError(TEMPO_RANGE_MESSAGE);
  }
  await context.database.runTransaction((transaction) =>
    writeTargetBpm(context.store, transaction, danceId, targetBpm),
  );
}

export async function resetAllTargetTempi(context: AppContext): Promise<void> {
  await requireUnlock(context, "settings");
  await context.database.runTransaction(async (transaction) => {
    for (const danceId of DANCE_IDS) {
      const { targetBpm } = DEFAULT_DANCES[danceId];
      await writeTargetBpm(context.store, transaction, danceId, targetBpm);
    }
  });
}

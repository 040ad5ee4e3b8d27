import type { AppContext, AppStore } from "@/lib/app-context";
import { readBackupFile } from "@/lib/backup/backup-file";
import type { Backup } from "@/lib/backup/backup-format";
import { planRestore, type RestorePlan } from "@/lib/backup/restore-plan";
import { writeTargetBpm } from "@/lib/dances/dance-store";
import type { Transaction } from "@/lib/database/database";
import { UserFacingError } from "@/lib/errors";
import { importJobAtom } from "@/lib/library/import/import-job";
import { writePlaylists } from "@/lib/library/playlist-store";
import { ensureLibraryLoaded, writeTracks } from "@/lib/library/track-store";
import { requireUnlock } from "@/lib/lock/lock-guard";
import { writeLogEntries } from "@/lib/log/log-store";
import { writeTemplates } from "@/lib/rounds/template-store";
import { writeSettings } from "@/lib/settings/settings-store";

/** The number of records that a restore adds or changes. */
export type RestoreCounts = {
  /** These show as missing until their files are imported. */
  newTrackCount: number;
  updatedTrackCount: number;
  playlistCount: number;
  templateCount: number;
  logEntryCount: number;
  /** Includes the target tempi. */
  settingCount: number;
};

export type RestorePreview = { backup: Backup; counts: RestoreCounts };

/**
 * Lets the user pick a backup, and counts what restoring it would change.
 * Resolves with `null` when the picker is cancelled. Changes nothing.
 */
export async function previewRestore(
  context: AppContext,
): Promise<RestorePreview | null> {
  const file = await context.services.filePicker.pickBackupFile();
  if (!file) {
    return null;
  }
  const backup = await readBackupFile(context, file);
  await ensureLibraryLoaded(context);
  const plan = await context.database.runQuery((orm) =>
    planRestore(context, orm, backup),
  );
  return { backup, counts: countChanges(plan) };
}

/** Merges `backup` into the stored data in one transaction. Deletes nothing. */
export async function restoreBackup(
  context: AppContext,
  backup: Backup,
): Promise<RestoreCounts> {
  await requireUnlock(context, "anyArea");
  await ensureLibraryLoaded(context);
  return context.database.runTransaction(async (transaction) => {
    // The plan cannot see the tracks of an import's unsaved batch.
    if (context.store.get(importJobAtom).state === "running") {
      throw new UserFacingError(
        "Music is still being imported. Restore the backup when the import has finished.",
      );
    }
    // Planned again, since the data can have changed after the preview.
    const plan = await planRestore(context, transaction.orm, backup);
    await writePlan(context.store, transaction, plan);
    return countChanges(plan);
  });
}

export function hasChanges(counts: RestoreCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

async function writePlan(
  store: AppStore,
  transaction: Transaction,
  plan: RestorePlan,
): Promise<void> {
  await writeTracks(store, transaction, [
    ...plan.newTracks,
    ...plan.updatedTracks,
  ]);
  await writePlaylists(store, transaction, plan.playlists);
  await writeTemplates(store, transaction, plan.templates);
  await writeLogEntries(store, transaction, plan.logEntries);
  await writeSettings(store, transaction, plan.settings);
  for (const [danceId, targetBpm] of plan.targetBpms) {
    await writeTargetBpm(store, transaction, danceId, targetBpm);
  }
}

function countChanges(plan: RestorePlan): RestoreCounts {
  return {
    newTrackCount: plan.newTracks.length,
    updatedTrackCount: plan.updatedTracks.length,
    playlistCount: plan.playlists.length,
    templateCount: plan.templates.length,
    logEntryCount: plan.logEntries.length,
    settingCount: Object.keys(plan.settings).length + plan.targetBpms.length,
  };
}

import { z } from "zod";

import type { AppContext } from "@/lib/app-context";
import {
  deleteProperty,
  readProperty,
  writeProperty,
} from "@/lib/database/properties";

export const LOCK_AREAS = [
  "roundEditing",
  "libraryEditing",
  "settings",
] as const;

export type LockArea = (typeof LOCK_AREAS)[number];

const saltedHashSchema = z.object({ salt: z.string(), hash: z.string() });

const lockRecordSchema = z.object({
  installationId: z.string(),
  codeHash: saltedHashSchema,
  recoveryCodeHash: saltedHashSchema,
  protectedAreas: z.array(z.enum(LOCK_AREAS)),
  failedAttemptCount: z.number(),
  /** Wall time. `null` when entry is not blocked. */
  blockedUntilEpochMs: z.number().nullable(),
});

export type SaltedHash = z.infer<typeof saltedHashSchema>;

export type LockRecord = z.infer<typeof lockRecordSchema>;

const LOCK_RECORD_KEY = "lock";

/**
 * The iOS keychain outlives an uninstall and the database does not, so a record
 * is valid only while the database holds its `installationId`. Writing and
 * deleting this property are the commit points for setting and removing a lock.
 */
const INSTALLATION_ID_KEY = "lockInstallationId";

/** Returns `null` without a lock. Rejects when the secure store is unreadable. */
export async function readLockRecord({
  database,
  services,
}: AppContext): Promise<LockRecord | null> {
  const installationId = await database.runQuery((orm) =>
    readProperty(orm, INSTALLATION_ID_KEY),
  );
  if (installationId === undefined) {
    return null;
  }
  const json = await services.secureStore.readValue(LOCK_RECORD_KEY);
  const record =
    json === null ? null : lockRecordSchema.parse(JSON.parse(json));
  return record?.installationId === installationId ? record : null;
}

export function writeLockRecord(
  { services }: AppContext,
  record: LockRecord,
): Promise<void> {
  return services.secureStore.writeValue(
    LOCK_RECORD_KEY,
    JSON.stringify(record),
  );
}

export async function createLockRecord(
  context: AppContext,
  record: LockRecord,
): Promise<void> {
  await writeLockRecord(context, record);
  await context.database.runQuery((orm) =>
    writeProperty(orm, INSTALLATION_ID_KEY, record.installationId),
  );
}

export async function deleteLockRecord({
  database,
  services,
}: AppContext): Promise<void> {
  await database.runQuery((orm) => deleteProperty(orm, INSTALLATION_ID_KEY));
  await services.secureStore.deleteValue(LOCK_RECORD_KEY);
}

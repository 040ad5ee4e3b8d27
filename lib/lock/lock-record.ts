import { z } from "zod";

import type { Orm } from "@/lib/database/database";
import {
  deleteProperty,
  readProperty,
  writeProperty,
} from "@/lib/database/properties";
import { saltedHashSchema } from "@/lib/lock/secrets";
import type { SecureStore } from "@/lib/services";

export const LOCK_AREAS = [
  "roundEditing",
  "libraryEditing",
  "settings",
] as const;

export type LockArea = (typeof LOCK_AREAS)[number];

const lockRecordSchema = z.object({
  installationId: z.string(),
  codeHash: saltedHashSchema,
  protectedAreas: z.array(z.enum(LOCK_AREAS)),
});

/** The part of a lock that is in the secure store. */
export type LockRecord = z.infer<typeof lockRecordSchema>;

const lockMarkerSchema = z.object({
  installationId: z.string(),
  recoveryCodeHash: saltedHashSchema,
});

/**
 * The part of a lock that is in the database. The iOS keychain outlives an
 * uninstall, so a record is valid only with a marker of the same
 * `installationId`. The recovery code's hash is here so that recovery works
 * when the secure store is unreadable.
 */
export type LockMarker = z.infer<typeof lockMarkerSchema>;

const LOCK_KEY = "lock";

export async function readLockMarker(orm: Orm): Promise<LockMarker | null> {
  const value = await readProperty(orm, LOCK_KEY);
  return value === undefined ? null : lockMarkerSchema.parse(value);
}

export function writeLockMarker(orm: Orm, marker: LockMarker): Promise<void> {
  return writeProperty(orm, LOCK_KEY, marker);
}

export function deleteLockMarker(orm: Orm): Promise<void> {
  return deleteProperty(orm, LOCK_KEY);
}

/** Returns `null` without a lock. Rejects when a lock cannot be read. */
export async function readLockRecord(
  orm: Orm,
  secureStore: SecureStore,
): Promise<LockRecord | null> {
  const marker = await readLockMarker(orm);
  if (marker === null) {
    return null;
  }
  const json = await secureStore.readValue(LOCK_KEY);
  const record =
    json === null ? null : lockRecordSchema.parse(JSON.parse(json));
  return record?.installationId === marker.installationId ? record : null;
}

export function writeLockRecord(
  secureStore: SecureStore,
  record: LockRecord,
): Promise<void> {
  return secureStore.writeValue(LOCK_KEY, JSON.stringify(record));
}

export function deleteLockRecord(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteValue(LOCK_KEY);
}

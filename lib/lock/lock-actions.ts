import type { AppContext } from "@/lib/app-context";
import { UserFacingError } from "@/lib/errors";
import { resetAttempts } from "@/lib/lock/attempt-limit";
import { requireUnlock, unlockedScopesAtom } from "@/lib/lock/lock-guard";
import {
  LOCK_AREAS,
  readLockRecord,
  writeLockMarker,
  writeLockRecord,
  type LockArea,
} from "@/lib/lock/lock-record";
import { deleteLock, publishLock } from "@/lib/lock/lock-store";
import {
  CODE_PATTERN,
  createRecoveryCode,
  hashSecret,
  MAX_CODE_LENGTH,
  normalizeRecoveryCode,
} from "@/lib/lock/secrets";

/**
 * Sets or changes the code. A new lock protects every area. Returns the
 * recovery code, which replaces the previous one and cannot be read again.
 */
export async function setLockCode(
  context: AppContext,
  code: string,
): Promise<string> {
  await requireUnlock(context, "lockSettings");
  if (!CODE_PATTERN.test(code)) {
    throw new UserFacingError(`A code has 1 to ${MAX_CODE_LENGTH} digits.`);
  }
  const { database, services, store } = context;
  const { crypto, secureStore } = services;
  const recoveryCode = createRecoveryCode(crypto);
  const codeHash = await hashSecret(crypto, code);
  const recoveryCodeHash = await hashSecret(
    crypto,
    normalizeRecoveryCode(recoveryCode),
  );
  await database.runTransaction(async ({ orm, onCommit }) => {
    const { installationId, protectedAreas } = (await readLockRecord(
      orm,
      secureStore,
    )) ?? {
      installationId: crypto.createUuid(),
      protectedAreas: [...LOCK_AREAS],
    };
    const record = { installationId, protectedAreas, codeHash };
    await writeLockMarker(orm, { installationId, recoveryCodeHash });
    // Last, so that its failure rolls the marker back.
    await writeLockRecord(secureStore, record);
    onCommit(() => {
      store.set(unlockedScopesAtom, ["lockSettings"]);
      publishLock(store, record);
    });
  });
  await resetAttempts(context);
  return recoveryCode;
}

export async function setAreaProtection(
  context: AppContext,
  area: LockArea,
  isProtected: boolean,
): Promise<void> {
  await requireUnlock(context, "lockSettings");
  const { database, services, store } = context;
  // The database's queue also serializes this update of the secure store.
  await database.runQuery(async (orm) => {
    const record = await readLockRecord(orm, services.secureStore);
    if (record === null) {
      throw new UserFacingError("Set a code first.");
    }
    const protectedAreas = LOCK_AREAS.filter((candidate) =>
      candidate === area
        ? isProtected
        : record.protectedAreas.includes(candidate),
    );
    const updatedRecord = { ...record, protectedAreas };
    await writeLockRecord(services.secureStore, updatedRecord);
    publishLock(store, updatedRecord);
  });
}

export async function removeLock(context: AppContext): Promise<void> {
  await requireUnlock(context, "lockSettings");
  await deleteLock(context);
}

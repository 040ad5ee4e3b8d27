import type { AppContext } from "@/lib/app-context";
import { UserFacingError } from "@/lib/errors";
import { recordAttempt, type AttemptResult } from "@/lib/lock/attempt-limit";
import { grantUnlockRequest } from "@/lib/lock/lock-guard";
import { readLockMarker, readLockRecord } from "@/lib/lock/lock-record";
import { deleteLock, reloadUnreadableLock } from "@/lib/lock/lock-store";
import {
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
  verifySecret,
} from "@/lib/lock/secrets";

export const UNREADABLE_LOCK_MESSAGE =
  "This device can't read the lock right now. Restart it, or use the recovery code.";

/** Grants the pending unlock request when `code` is correct. */
export async function submitCode(
  context: AppContext,
  code: string,
): Promise<AttemptResult> {
  const { database, services, store } = context;
  await reloadUnreadableLock(context);
  const record = await database
    .runQuery((orm) => readLockRecord(orm, services.secureStore))
    .catch((cause: unknown) => {
      throw new UserFacingError(UNREADABLE_LOCK_MESSAGE, { cause });
    });
  const result = await recordAttempt(
    context,
    record === null ||
      (await verifySecret(services.crypto, code, record.codeHash)),
  );
  if (result.status === "correct") {
    grantUnlockRequest(store);
  }
  return result;
}

/** Removes the lock when `text` is the recovery code. */
export async function submitRecoveryCode(
  context: AppContext,
  text: string,
): Promise<AttemptResult> {
  const { database, services, store } = context;
  const recoveryCode = normalizeRecoveryCode(text);
  if (recoveryCode.length !== RECOVERY_CODE_LENGTH) {
    throw new UserFacingError(
      `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits. This has ${recoveryCode.length}.`,
    );
  }
  const marker = await database.runQuery(readLockMarker);
  const result = await recordAttempt(
    context,
    marker === null ||
      (await verifySecret(
        services.crypto,
        recoveryCode,
        marker.recoveryCodeHash,
      )),
  );
  if (result.status === "correct") {
    await deleteLock(context);
    grantUnlockRequest(store);
  }
  return result;
}

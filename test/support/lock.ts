import type { AppContext } from "@/lib/app-context";
import { submitCode } from "@/lib/lock/code-entry";
import { setAreaProtection, setLockCode } from "@/lib/lock/lock-actions";
import {
  endUnlock,
  requireUnlock,
  type LockScope,
} from "@/lib/lock/lock-guard";
import { LOCK_AREAS, type LockArea } from "@/lib/lock/lock-record";

export const LOCK_CODE = "4711";

/** Locks `areas` with `LOCK_CODE` and returns the recovery code. */
export async function enableLock(
  context: AppContext,
  areas: readonly LockArea[] = LOCK_AREAS,
) {
  const recoveryCode = await setLockCode(context, LOCK_CODE);
  for (const area of LOCK_AREAS) {
    await setAreaProtection(context, area, areas.includes(area));
  }
  endUnlock(context.store);
  return recoveryCode;
}

/** Requests `scope` and enters `code`, as the keypad does. */
export function enterCode(
  context: AppContext,
  code: string,
  scope: LockScope = "roundEditing",
) {
  void Promise.allSettled([requireUnlock(context, scope)]);
  return submitCode(context, code);
}

export function unlockScope(context: AppContext, scope: LockScope) {
  return enterCode(context, LOCK_CODE, scope);
}

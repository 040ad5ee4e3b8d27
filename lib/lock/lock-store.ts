import { atom } from "jotai/vanilla";

import type { AppContext } from "@/lib/app-context";
import {
  LOCK_AREAS,
  readLockRecord,
  type LockArea,
} from "@/lib/lock/lock-record";

export type LockState = {
  status: "off" | "on" | "unreadable";
  protectedAreas: readonly LockArea[];
};

export const LOCK_OFF_STATE: LockState = { status: "off", protectedAreas: [] };

export const lockStateAtom = atom<LockState>(LOCK_OFF_STATE);

/** Never rejects: a lock that cannot be read protects every area. */
export async function loadLock(context: AppContext): Promise<void> {
  const state = await readLockRecord(context).then<LockState, LockState>(
    (record) =>
      record === null
        ? LOCK_OFF_STATE
        : { status: "on", protectedAreas: record.protectedAreas },
    () => ({ status: "unreadable", protectedAreas: LOCK_AREAS }),
  );
  context.store.set(lockStateAtom, state);
}

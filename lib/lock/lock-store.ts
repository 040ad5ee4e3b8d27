import { atom } from "jotai/vanilla";

import type { AppContext, AppStore } from "@/lib/app-context";
import { loadAttempts } from "@/lib/lock/attempt-limit";
import {
  deleteLockMarker,
  deleteLockRecord,
  LOCK_AREAS,
  readLockRecord,
  type LockArea,
  type LockRecord,
} from "@/lib/lock/lock-record";

export type LockState = {
  status: "off" | "on" | "unreadable";
  protectedAreas: readonly LockArea[];
};

const OFF_STATE: LockState = { status: "off", protectedAreas: [] };

const UNREADABLE_STATE: LockState = {
  status: "unreadable",
  protectedAreas: LOCK_AREAS,
};

export const lockStateAtom = atom<LockState>(OFF_STATE);

export function publishLock(store: AppStore, record: LockRecord | null): void {
  store.set(
    lockStateAtom,
    record === null
      ? OFF_STATE
      : { status: "on", protectedAreas: record.protectedAreas },
  );
}

/** Never rejects: a lock that cannot be read protects every area. */
export async function loadLock(context: AppContext): Promise<void> {
  const { database, services, store } = context;
  try {
    const record = await database.runQuery((orm) =>
      readLockRecord(orm, services.secureStore),
    );
    if (record !== null) {
      await loadAttempts(context);
    }
    publishLock(store, record);
  } catch {
    store.set(lockStateAtom, UNREADABLE_STATE);
  }
}

/** The keychain of a locked iPhone becomes readable when it is unlocked. */
export async function reloadUnreadableLock(context: AppContext): Promise<void> {
  if (context.store.get(lockStateAtom).status === "unreadable") {
    await loadLock(context);
  }
}

/** Deletes the lock without asking for the code. */
export async function deleteLock({
  database,
  services,
  store,
}: AppContext): Promise<void> {
  await database.runQuery(deleteLockMarker);
  publishLock(store, null);
  // A record without its marker is void, so a failure here changes nothing.
  await Promise.allSettled([deleteLockRecord(services.secureStore)]);
}

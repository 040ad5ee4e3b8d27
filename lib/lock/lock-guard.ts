import { atom } from "jotai/vanilla";

import type { AppContext, AppStore } from "@/lib/app-context";
import { ActionCancelledError } from "@/lib/errors";
import { LOCK_AREAS, type LockArea } from "@/lib/lock/lock-record";
import { lockStateAtom } from "@/lib/lock/lock-store";

/**
 * What an unlock covers. Besides the areas, "lockSettings" needs the code
 * whenever a lock is set, and "anyArea" (restore) when any area is protected.
 */
export type LockScope = LockArea | "lockSettings" | "anyArea";

export type UnlockRequest = {
  scope: LockScope;
  settle(isGranted: boolean): void;
};

/** The request that the keypad shows, or `null` when it is closed. */
export const unlockRequestAtom = atom<UnlockRequest | null>(null);

export const unlockedScopesAtom = atom<readonly LockScope[]>([]);

/** The scopes that need the code now. */
export const lockedScopesAtom = atom<readonly LockScope[]>((get) => {
  const { status, protectedAreas } = get(lockStateAtom);
  const scopes: LockScope[] = [...protectedAreas];
  if (status !== "off") {
    scopes.push("lockSettings");
  }
  if (protectedAreas.length > 0) {
    scopes.push("anyArea");
  }
  return scopes.filter((scope) => !get(unlockedScopesAtom).includes(scope));
});

/** The areas that need the code now. */
export const lockedAreasAtom = atom<readonly LockArea[]>((get) =>
  LOCK_AREAS.filter((area) => get(lockedScopesAtom).includes(area)),
);

/**
 * Resolves at once when `scope` is open, and otherwise after the user has
 * entered the code. Rejects with `ActionCancelledError` when the user cancels
 * or a later request replaces this one, so a double tap acts once.
 */
export async function requireUnlock(
  { store }: AppContext,
  scope: LockScope,
): Promise<void> {
  if (!store.get(lockedScopesAtom).includes(scope)) {
    return;
  }
  const isGranted = await new Promise<boolean>((settle) => {
    store.get(unlockRequestAtom)?.settle(false);
    store.set(unlockRequestAtom, { scope, settle });
  });
  if (!isGranted) {
    throw new ActionCancelledError(`The unlock of "${scope}" was cancelled.`);
  }
}

export function grantUnlockRequest(store: AppStore): void {
  const request = store.get(unlockRequestAtom);
  if (request !== null) {
    store.set(unlockedScopesAtom, (scopes) => [...scopes, request.scope]);
    store.set(unlockRequestAtom, null);
    request.settle(true);
  }
}

export function cancelUnlockRequest(store: AppStore): void {
  store.get(unlockRequestAtom)?.settle(false);
  store.set(unlockRequestAtom, null);
}

/** Makes every protected scope need the code again. */
export function endUnlock(store: AppStore): void {
  store.set(unlockedScopesAtom, []);
}

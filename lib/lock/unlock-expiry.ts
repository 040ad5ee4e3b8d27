import { atom } from "jotai/vanilla";

import type { AppStore } from "@/lib/app-context";
import {
  cancelUnlockRequest,
  endUnlock,
  unlockedScopesAtom,
  unlockRequestAtom,
  type LockScope,
} from "@/lib/lock/lock-guard";

/**
 * The routes that an unlock is carried into. Home is not one of them, so
 * closing the editor locks it again before the device is handed over.
 */
const SCOPE_ROUTE_PATTERNS: Record<LockScope, RegExp> = {
  roundEditing: /^\/rounds\//,
  libraryEditing: /^\/(library|tracks|playlists)(\/|$)/,
  settings: /^\/settings(\/|$)/,
  lockSettings: /^\/settings\/lock$/,
  anyArea: /^\/settings\/backup$/,
};

const openSystemDialogCountAtom = atom(0);

/** Ends each unlock, and the pending request, that `pathname` is outside of. */
export function handleRouteChange(store: AppStore, pathname: string): void {
  const containsRoute = (scope: LockScope): boolean =>
    SCOPE_ROUTE_PATTERNS[scope].test(pathname);
  const request = store.get(unlockRequestAtom);
  if (request !== null && !containsRoute(request.scope)) {
    cancelUnlockRequest(store);
  }
  store.set(unlockedScopesAtom, (scopes) => scopes.filter(containsRoute));
}

export function handleAppBackground(store: AppStore): void {
  if (store.get(openSystemDialogCountAtom) === 0) {
    endUnlock(store);
  }
}

/**
 * Keeps the unlock while `openDialog` shows a system dialog such as the file
 * picker, during which Android reports that the app is in the background.
 */
export async function keepUnlockDuring<Result>(
  store: AppStore,
  openDialog: () => Promise<Result>,
): Promise<Result> {
  store.set(openSystemDialogCountAtom, (count) => count + 1);
  try {
    return await openDialog();
  } finally {
    store.set(openSystemDialogCountAtom, (count) => count - 1);
  }
}

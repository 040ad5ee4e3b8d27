import { ActionCancelledError } from "@/lib/errors";
import { submitCode } from "@/lib/lock/code-entry";
import {
  cancelUnlockRequest,
  endUnlock,
  lockedAreasAtom,
  lockedScopesAtom,
  requireUnlock,
  unlockRequestAtom,
} from "@/lib/lock/lock-guard";
import { enableLock, LOCK_CODE, unlockScope } from "@/test/support/lock";
import { createTestContext } from "@/test/support/test-context";

it("locks nothing without a lock", async () => {
  const { store } = await createTestContext();

  expect(store.get(lockedScopesAtom)).toEqual([]);
});

it("passes an unprotected area without a request", async () => {
  const context = await createTestContext();
  await enableLock(context, ["settings"]);

  await requireUnlock(context, "roundEditing");

  expect(context.store.get(unlockRequestAtom)).toBeNull();
});

it("locks only the lock screen when no area is protected", async () => {
  const context = await createTestContext();

  await enableLock(context, []);

  expect(context.store.get(lockedScopesAtom)).toEqual(["lockSettings"]);
});

it("locks restore when one area is protected", async () => {
  const context = await createTestContext();

  await enableLock(context, ["libraryEditing"]);

  expect(context.store.get(lockedScopesAtom)).toContain("anyArea");
});

it("resolves after the correct code", async () => {
  const context = await createTestContext();
  await enableLock(context);

  const unlock = requireUnlock(context, "settings");
  await submitCode(context, LOCK_CODE);

  await expect(unlock).resolves.toBeUndefined();
});

it("keeps the request open after a wrong code", async () => {
  const context = await createTestContext();
  await enableLock(context);

  void requireUnlock(context, "settings");
  await submitCode(context, "1234");

  expect(context.store.get(unlockRequestAtom)?.scope).toBe("settings");
});

it("rejects when the user cancels", async () => {
  const context = await createTestContext();
  await enableLock(context);

  const unlock = requireUnlock(context, "settings");
  cancelUnlockRequest(context.store);

  await expect(unlock).rejects.toThrow(ActionCancelledError);
});

it("grants only the second request of a double tap", async () => {
  const context = await createTestContext();
  await enableLock(context);

  const outcomes = Promise.allSettled([
    requireUnlock(context, "settings"),
    requireUnlock(context, "settings"),
  ]);
  await submitCode(context, LOCK_CODE);

  expect(await outcomes).toMatchObject([
    { status: "rejected" },
    { status: "fulfilled" },
  ]);
});

it("unlocks only the requested scope", async () => {
  const context = await createTestContext();
  await enableLock(context);

  await unlockScope(context, "settings");

  expect(context.store.get(lockedScopesAtom)).toEqual([
    "roundEditing",
    "libraryEditing",
    "lockSettings",
    "anyArea",
  ]);
});

it("locks again when the unlock ends", async () => {
  const context = await createTestContext();
  await enableLock(context, ["settings"]);
  await unlockScope(context, "settings");

  endUnlock(context.store);

  expect(context.store.get(lockedAreasAtom)).toEqual(["settings"]);
});

import { ActionCancelledError } from "@/lib/errors";
import { lockedScopesAtom, requireUnlock } from "@/lib/lock/lock-guard";
import {
  handleAppBackground,
  handleRouteChange,
  keepUnlockDuring,
} from "@/lib/lock/unlock-expiry";
import { enableLock, unlockScope } from "@/test/support/lock";
import {
  createTestContext,
  type TestContext,
} from "@/test/support/test-context";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await enableLock(context);
});

const getLockedScopes = () => context.store.get(lockedScopesAtom);

it.each([
  ["roundEditing", "/rounds/new"],
  ["libraryEditing", "/library"],
  ["libraryEditing", "/tracks/assign"],
  ["libraryEditing", "/playlists"],
  ["settings", "/settings/dances"],
  ["lockSettings", "/settings/lock"],
] as const)("keeps %s unlocked on %s", async (scope, pathname) => {
  await unlockScope(context, scope);

  handleRouteChange(context.store, pathname);

  expect(getLockedScopes()).not.toContain(scope);
});

it.each([
  ["roundEditing", "/"],
  ["roundEditing", "/playback"],
  ["libraryEditing", "/endless"],
  ["settings", "/log"],
  ["lockSettings", "/settings"],
  ["anyArea", "/settings"],
] as const)("locks %s on %s", async (scope, pathname) => {
  await unlockScope(context, scope);

  handleRouteChange(context.store, pathname);

  expect(getLockedScopes()).toContain(scope);
});

it("cancels a request when the route leaves its area", async () => {
  const unlock = requireUnlock(context, "roundEditing");

  handleRouteChange(context.store, "/library");

  await expect(unlock).rejects.toThrow(ActionCancelledError);
});

it("locks when the app goes to the background", async () => {
  await unlockScope(context, "libraryEditing");

  handleAppBackground(context.store);

  expect(getLockedScopes()).toContain("libraryEditing");
});

it("stays unlocked behind a system dialog", async () => {
  await unlockScope(context, "libraryEditing");

  await keepUnlockDuring(context.store, async () =>
    handleAppBackground(context.store),
  );

  expect(getLockedScopes()).not.toContain("libraryEditing");
});

it("locks in the background after a system dialog has failed", async () => {
  await unlockScope(context, "libraryEditing");
  await expect(
    keepUnlockDuring(context.store, () => Promise.reject(new Error("Failed"))),
  ).rejects.toThrow("Failed");

  handleAppBackground(context.store);

  expect(getLockedScopes()).toContain("libraryEditing");
});

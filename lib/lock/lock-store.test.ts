import { UNREADABLE_LOCK_MESSAGE } from "@/lib/lock/code-entry";
import { removeLock, setLockCode } from "@/lib/lock/lock-actions";
import { lockedAreasAtom, lockedScopesAtom } from "@/lib/lock/lock-guard";
import { LOCK_AREAS } from "@/lib/lock/lock-record";
import { createFakeServices } from "@/test/fakes/fake-services";
import {
  enableLock,
  enterCode,
  LOCK_CODE,
  unlockScope,
} from "@/test/support/lock";
import {
  createTestContext,
  relaunchContext,
  type TestContext,
} from "@/test/support/test-context";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Launches with an empty database and the old secure store, as on iOS. */
function reinstallApp({ services: { secureStore } }: TestContext) {
  return createTestContext({}, { ...createFakeServices(), secureStore });
}

function relaunchWithUnreadableStore() {
  context.services.secureStore.isAccessible = false;
  return relaunchContext(context);
}

it("locks an unlocked area again after a restart", async () => {
  await enableLock(context, ["settings"]);
  await unlockScope(context, "settings");

  const { store } = await relaunchContext(context);

  expect(store.get(lockedAreasAtom)).toEqual(["settings"]);
});

it("ignores the keychain entry of an earlier installation", async () => {
  await enableLock(context);

  const { store } = await reinstallApp(context);

  expect(store.get(lockedScopesAtom)).toEqual([]);
});

it("does not inherit the block of an earlier installation", async () => {
  await enableLock(context);
  await Promise.all([..."12345"].map((code) => enterCode(context, code)));
  const reinstalled = await reinstallApp(context);

  await setLockCode(reinstalled, "99");

  expect(await enterCode(await relaunchContext(reinstalled), "99")).toEqual({
    status: "correct",
  });
});

it("has no lock when the database moved to a device without the record", async () => {
  await enableLock(context);
  context.services.secureStore.values.clear();

  const { store } = await relaunchContext(context);

  expect(store.get(lockedScopesAtom)).toEqual([]);
});

it("protects every area when the record is corrupt", async () => {
  await enableLock(context, ["settings"]);
  context.services.secureStore.values.set("lock", "{");

  const { store } = await relaunchContext(context);

  expect(store.get(lockedAreasAtom)).toEqual(LOCK_AREAS);
});

describe("an unreadable secure store", () => {
  it("protects every area", async () => {
    await enableLock(context, ["settings"]);

    const { store } = await relaunchWithUnreadableStore();

    expect(store.get(lockedAreasAtom)).toEqual(LOCK_AREAS);
  });

  it("does not lock an app that never had a lock", async () => {
    const { store } = await relaunchWithUnreadableStore();

    expect(store.get(lockedScopesAtom)).toEqual([]);
  });

  it("does not lock an app whose lock was removed", async () => {
    await setLockCode(context, LOCK_CODE);
    await removeLock(context);

    const { store } = await relaunchWithUnreadableStore();

    expect(store.get(lockedScopesAtom)).toEqual([]);
  });

  it("refuses the code with the cause", async () => {
    await enableLock(context);
    const relaunched = await relaunchWithUnreadableStore();

    await expect(enterCode(relaunched, LOCK_CODE)).rejects.toThrow(
      UNREADABLE_LOCK_MESSAGE,
    );
  });

  it("accepts the code once it is readable again", async () => {
    await enableLock(context, ["roundEditing"]);
    const relaunched = await relaunchWithUnreadableStore();
    context.services.secureStore.isAccessible = true;

    await unlockScope(relaunched, "roundEditing");

    expect(relaunched.store.get(lockedAreasAtom)).toEqual([]);
  });
});

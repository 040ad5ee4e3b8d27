import { submitRecoveryCode } from "@/lib/lock/code-entry";
import {
  removeLock,
  setAreaProtection,
  setLockCode,
} from "@/lib/lock/lock-actions";
import { lockedAreasAtom, lockedScopesAtom } from "@/lib/lock/lock-guard";
import { LOCK_AREAS } from "@/lib/lock/lock-record";
import { lockStateAtom } from "@/lib/lock/lock-store";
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

function readAllStoredText({ services }: TestContext) {
  return [
    ...services.secureStore.values.values(),
    ...services.fileStore.files.values(),
    services.sqliteConnection.serialize().toString("latin1"),
  ].join("\n");
}

describe("a new lock", () => {
  it("protects every area", async () => {
    await setLockCode(context, LOCK_CODE);

    expect(context.store.get(lockedAreasAtom)).toEqual(LOCK_AREAS);
  });

  it("leaves the lock screen open", async () => {
    await setLockCode(context, LOCK_CODE);

    expect(context.store.get(lockedScopesAtom)).not.toContain("lockSettings");
  });

  it.each(["7", "0042", "123456789012"])("accepts %j", async (code) => {
    await setLockCode(context, code);

    expect(await enterCode(context, code)).toEqual({ status: "correct" });
  });

  it.each(["", "1234567890123", "12 34", "12a", "-1", "1\n"])(
    "rejects %j",
    async (code) => {
      await expect(setLockCode(context, code)).rejects.toThrow(
        "A code has 1 to 12 digits.",
      );
    },
  );

  it("tells 42 from 0042", async () => {
    await setLockCode(context, "0042");

    expect(await enterCode(context, "42")).toMatchObject({ status: "wrong" });
  });

  it("stores neither code in plain text", async () => {
    const recoveryCode = await setLockCode(context, "907182635445");

    const storedText = readAllStoredText(context);

    expect(storedText).toContain("codeHash");
    expect(storedText).not.toContain("907182635445");
    expect(storedText).not.toContain(recoveryCode);
    expect(storedText).not.toContain(recoveryCode.replaceAll("-", ""));
  });

  it("hashes the same code differently each time", async () => {
    const readHash = () =>
      JSON.parse(context.services.secureStore.values.get("lock")!).codeHash
        .hash;
    await setLockCode(context, LOCK_CODE);
    const firstHash = readHash();

    await setLockCode(context, LOCK_CODE);

    expect(readHash()).not.toBe(firstHash);
  });

  it("is not set when the secure store fails", async () => {
    context.services.secureStore.isAccessible = false;

    await expect(setLockCode(context, LOCK_CODE)).rejects.toThrow();

    const { store } = await relaunchContext(context);
    expect(store.get(lockStateAtom).status).toBe("off");
  });
});

describe("an existing lock", () => {
  let recoveryCode: string;

  beforeEach(async () => {
    recoveryCode = await enableLock(context, ["settings"]);
    await unlockScope(context, "lockSettings");
  });

  it("replaces the old code on a change", async () => {
    await setLockCode(context, "99");

    expect((await enterCode(context, LOCK_CODE)).status).toBe("wrong");
    expect((await enterCode(context, "99")).status).toBe("correct");
  });

  it("keeps its areas on a change", async () => {
    await setLockCode(context, "99");

    expect(context.store.get(lockedAreasAtom)).toEqual(["settings"]);
  });

  it("voids the old recovery code on a change", async () => {
    await setLockCode(context, "99");

    expect(await submitRecoveryCode(context, recoveryCode)).toMatchObject({
      status: "wrong",
    });
  });

  it("keeps the old recovery code when a change fails", async () => {
    jest
      .spyOn(context.services.secureStore, "writeValue")
      .mockRejectedValueOnce(new Error("ENOSPC"));

    await expect(setLockCode(context, "99")).rejects.toThrow("ENOSPC");

    expect(await submitRecoveryCode(context, recoveryCode)).toEqual({
      status: "correct",
    });
  });

  it("stores both of two concurrent area changes", async () => {
    await Promise.all([
      setAreaProtection(context, "roundEditing", true),
      setAreaProtection(context, "settings", false),
    ]);

    const { store } = await relaunchContext(context);
    expect(store.get(lockedAreasAtom)).toEqual(["roundEditing"]);
  });

  it("stays removed after a restart", async () => {
    await removeLock(context);

    const { store } = await relaunchContext(context);
    expect(store.get(lockedScopesAtom)).toEqual([]);
  });
});

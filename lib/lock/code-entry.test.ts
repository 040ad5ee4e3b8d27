import { tracksAtom } from "@/lib/library/track-store";
import { submitRecoveryCode } from "@/lib/lock/code-entry";
import { lockedScopesAtom, requireUnlock } from "@/lib/lock/lock-guard";
import { buildTrack } from "@/test/support/builders";
import { enableLock } from "@/test/support/lock";
import {
  createTestContext,
  relaunchContext,
  type TestContext,
} from "@/test/support/test-context";

const RECOVERY_CODE = "01AB-CDEF-XYZ9";
const RECOVERY_BYTES = [0, 1, 10, 11, 12, 13, 14, 15, 29, 30, 255, 9];

const track = buildTrack({ rating: 5 });

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ tracks: [track] });
  jest
    .spyOn(context.services.crypto, "createRandomBytes")
    .mockReturnValueOnce(Uint8Array.from(RECOVERY_BYTES));
  await enableLock(context);
});

it.each([
  RECOVERY_CODE,
  "01ab-cdef-xyz9",
  " 01AB CDEF XYZ9\n",
  "01ABCDEFXYZ9",
  "01AB–CDEF—XYZ9",
  "OlAB-CDEF-XYZ9",
  "oIAB-CDEF-XYZ9",
  "０１ＡＢ-CDEF-XYZ9",
])("accepts the recovery code typed as %j", async (text) => {
  expect(await submitRecoveryCode(context, text)).toEqual({
    status: "correct",
  });
});

it("refuses another recovery code", async () => {
  expect(await submitRecoveryCode(context, "01AB-CDEF-XYZ8")).toEqual({
    status: "wrong",
    remainingAttemptCount: 4,
  });
});

it("names the length of an incomplete recovery code", async () => {
  await expect(submitRecoveryCode(context, "01AB-CDEF")).rejects.toThrow(
    "A recovery code has 12 letters and digits. This has 8.",
  );
});

it("removes the lock and keeps the data", async () => {
  await submitRecoveryCode(context, RECOVERY_CODE);

  const { store } = await relaunchContext(context);
  expect(store.get(lockedScopesAtom)).toEqual([]);
  expect(store.get(tracksAtom)).toEqual([track]);
});

it("continues the action that asked for the code", async () => {
  const unlock = requireUnlock(context, "roundEditing");

  await submitRecoveryCode(context, RECOVERY_CODE);

  await expect(unlock).resolves.toBeUndefined();
});

it("removes a lock that cannot be read", async () => {
  context.services.secureStore.isAccessible = false;
  const relaunched = await relaunchContext(context);

  await submitRecoveryCode(relaunched, RECOVERY_CODE);

  expect(relaunched.store.get(lockedScopesAtom)).toEqual([]);
});

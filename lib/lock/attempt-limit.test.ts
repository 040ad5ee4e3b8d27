import { getRemainingBlockMs } from "@/lib/lock/attempt-limit";
import { submitRecoveryCode } from "@/lib/lock/code-entry";
import { enableLock, enterCode, LOCK_CODE } from "@/test/support/lock";
import {
  createTestContext,
  relaunchContext,
  type TestContext,
} from "@/test/support/test-context";

const YEAR_MS = 365 * 24 * 3600 * 1000;

let context: TestContext;
let recoveryCode: string;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext();
  recoveryCode = await enableLock(context);
});

afterEach(() => jest.useRealTimers());

async function enterWrongCodes(count: number) {
  for (let index = 0; index < count; index++) {
    await enterCode(context, "0000");
  }
}

it("reports the remaining attempts", async () => {
  await enterWrongCodes(3);

  expect(await enterCode(context, "0000")).toEqual({
    status: "wrong",
    remainingAttemptCount: 1,
  });
});

it("blocks for 30 s after five wrong codes", async () => {
  await enterWrongCodes(5);

  expect(getRemainingBlockMs(context)).toBe(30_000);
});

it("refuses the correct code during a block", async () => {
  await enterWrongCodes(5);
  jest.advanceTimersByTime(29_999);

  expect(await enterCode(context, LOCK_CODE)).toEqual({ status: "blocked" });
});

it("accepts the correct code after a block", async () => {
  await enterWrongCodes(5);
  jest.advanceTimersByTime(30_000);

  expect(await enterCode(context, LOCK_CODE)).toEqual({ status: "correct" });
});

it("does not extend a block for attempts during it", async () => {
  await enterWrongCodes(5);
  jest.advanceTimersByTime(20_000);

  await enterWrongCodes(5);

  expect(getRemainingBlockMs(context)).toBe(10_000);
});

it("resets the count on the correct code", async () => {
  await enterWrongCodes(4);
  await enterCode(context, LOCK_CODE);

  expect(await enterCode(context, "0000")).toMatchObject({
    remainingAttemptCount: 4,
  });
});

it("counts each of five concurrent attempts", async () => {
  await Promise.all([..."12345"].map((code) => enterCode(context, code)));

  expect(getRemainingBlockMs(context)).toBe(30_000);
});

it("keeps the count across a restart", async () => {
  await enterWrongCodes(4);

  context = await relaunchContext(context);

  expect(await enterCode(context, "0000")).toEqual({ status: "blocked" });
});

it("continues a block after a restart", async () => {
  await enterWrongCodes(5);
  jest.advanceTimersByTime(12_000);

  expect(getRemainingBlockMs(await relaunchContext(context))).toBe(18_000);
});

it.each([-YEAR_MS, -10_000, YEAR_MS])(
  "ignores a clock change of %d ms in a running app",
  async (offsetMs) => {
    await enterWrongCodes(5);
    jest.advanceTimersByTime(12_000);

    jest.setSystemTime(Date.now() + offsetMs);

    expect(getRemainingBlockMs(context)).toBe(18_000);
  },
);

it("does not block again after a restart with the clock set back", async () => {
  await enterWrongCodes(5);
  jest.advanceTimersByTime(30_000);

  jest.setSystemTime(Date.now() - YEAR_MS);

  expect(getRemainingBlockMs(await relaunchContext(context))).toBe(0);
});

it("counts wrong recovery codes against the same limit", async () => {
  await enterWrongCodes(4);

  await submitRecoveryCode(context, "AAAA-AAAA-AAAA");

  expect(await submitRecoveryCode(context, recoveryCode)).toEqual({
    status: "blocked",
  });
});

it("blocks when the secure store cannot be written", async () => {
  jest
    .spyOn(context.services.secureStore, "writeValue")
    .mockRejectedValue(new Error("ENOSPC"));

  await enterWrongCodes(5);

  expect(getRemainingBlockMs(context)).toBe(30_000);
});

it("accepts the correct code on a full disk", async () => {
  jest
    .spyOn(context.services.secureStore, "writeValue")
    .mockRejectedValue(new Error("ENOSPC"));

  expect(await enterCode(context, LOCK_CODE)).toEqual({ status: "correct" });
});

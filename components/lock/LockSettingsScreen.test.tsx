import { fireEvent, screen } from "@testing-library/react-native";

import { lockStateAtom } from "@/lib/lock/lock-store";
import type { FakeServices } from "@/test/fakes/fake-services";
import { renderLockedApp, typeCode } from "@/test/support/keypad";
import { enterCode, LOCK_CODE } from "@/test/support/lock";
import {
  pressControl,
  renderApp,
  toggleSwitch,
} from "@/test/support/render-app";
import { createTestContext } from "@/test/support/test-context";

const initialUrl = "/settings/lock";
const RECOVERY_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

async function readStoredLock(services: FakeServices) {
  const { store } = await createTestContext({}, services);
  return store.get(lockStateAtom);
}

async function typeNewCode(code: string, repeatedCode = code) {
  await typeCode(code, "Continue");
  await typeCode(repeatedCode, "Save code");
}

describe("without a lock", () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({ initialUrl });
    await pressControl("Set a code");
  });

  it("sets a code that is entered twice", async () => {
    await typeNewCode("0042");

    expect((await readStoredLock(services)).status).toBe("on");
  });

  it("refuses two different entries", async () => {
    await typeNewCode("0042", "42");

    expect(screen.getByText(/The codes differ/)).toBeOnTheScreen();
    expect((await readStoredLock(services)).status).toBe("off");
  });

  it("shows the recovery code until it is confirmed", async () => {
    await typeNewCode("0042");
    expect(screen.getByText(RECOVERY_CODE_PATTERN)).toBeOnTheScreen();

    await pressControl("I wrote it down");

    expect(screen.queryByText(RECOVERY_CODE_PATTERN)).toBeNull();
  });

  it("ignores a thirteenth digit", async () => {
    for (const digit of "1234567890123") {
      await pressControl(digit);
    }

    expect(screen.getByLabelText("12 digits entered")).toBeOnTheScreen();
  });
});

describe("with a lock", () => {
  let services: FakeServices;

  beforeEach(async () => {
    ({ services } = await renderLockedApp({ initialUrl }));
    await typeCode(LOCK_CODE);
  });

  it("stores the protected areas", async () => {
    await toggleSwitch("Library editing");

    expect((await readStoredLock(services)).protectedAreas).toEqual([
      "roundEditing",
      "settings",
    ]);
  });

  it("stores a second switch while the first is being stored", async () => {
    fireEvent(
      screen.getByRole("switch", { name: "Settings" }),
      "valueChange",
      false,
    );
    await toggleSwitch("Library editing");

    expect((await readStoredLock(services)).protectedAreas).toEqual([
      "roundEditing",
    ]);
  });

  it("changes the code", async () => {
    await pressControl(/Change code/);
    await typeNewCode("99");

    const relaunched = await createTestContext({}, services);
    expect(await enterCode(relaunched, "99")).toEqual({ status: "correct" });
  });

  it("removes the lock after a confirmation", async () => {
    await pressControl(/Remove lock/);
    await pressControl("Remove");

    expect(screen.getByText("The lock is off")).toBeOnTheScreen();
  });
});

import { screen } from "@testing-library/react-native";

import type { LockArea } from "@/lib/lock/lock-record";
import { enableLock } from "@/test/support/lock";
import { pressControl, renderApp } from "@/test/support/render-app";
import {
  createTestContext,
  type StoredData,
} from "@/test/support/test-context";

type LockedAppOptions = StoredData & {
  initialUrl?: string;
  areas?: LockArea[];
};

/** Launches the app on a device whose `areas` (by default all) are locked. */
export async function renderLockedApp({
  initialUrl,
  areas,
  ...data
}: LockedAppOptions = {}) {
  jest.useFakeTimers();
  const context = await createTestContext(data);
  const recoveryCode = await enableLock(context, areas);
  const services = await renderApp({ initialUrl, services: context.services });
  return { services, recoveryCode };
}

export async function typeCode(code: string, submitLabel = "Unlock") {
  for (const digit of code) {
    await pressControl(digit);
  }
  await pressControl(submitLabel);
}

export function queryKeypad() {
  return screen.queryByRole("button", { name: "Forgot the code?" });
}

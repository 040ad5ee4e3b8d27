import type { Page } from "@playwright/test";

import { clickButton, openTab } from "./preview";

export async function clickDigits(page: Page, digits: string) {
  for (const digit of digits) {
    await clickButton(page, digit);
  }
}

export async function typeCode(
  page: Page,
  code: string,
  submitLabel = "Unlock",
) {
  await clickDigits(page, code);
  await clickButton(page, submitLabel);
}

export async function openLockSettings(page: Page) {
  await openTab(page, "Settings");
  await clickButton(page, /Settings Lock/);
}

/** Locks every area, returns to Settings, and returns the recovery code. */
export async function setLockCode(page: Page, code: string) {
  await openLockSettings(page);
  await clickButton(page, "Set a code");
  await typeCode(page, code, "Continue");
  await typeCode(page, code, "Save code");
  const recoveryCode = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
  await clickButton(page, "I wrote it down");
  await clickButton(page, "Back");
  return recoveryCode;
}

/** Reports one moment in the background, which ends every unlock. */
export async function leaveApp(page: Page) {
  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
}

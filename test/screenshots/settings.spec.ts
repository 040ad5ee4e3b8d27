import { expect } from "@playwright/test";

import {
  clickDigits,
  leaveApp,
  openLockSettings,
  setLockCode,
  typeCode,
} from "../e2e/keypad";
import { clickButton, openPreview, openTab, test } from "../e2e/preview";
import { captureScreen } from "./capture";

const CODE = "4711";

test("settings and about", async ({ page }) => {
  await openPreview(page, "samples");
  await openTab(page, "Settings");
  await captureScreen(page, "settings");

  await clickButton(page, /About Final Six/);
  await captureScreen(page, "settings-about");

  await clickButton(page, /Libraries/);
  await captureScreen(page, "settings-about-libraries");
});

test("dances", async ({ page }) => {
  await openPreview(page, "fresh");
  await openTab(page, "Settings");
  await clickButton(page, /Dances/);
  await page
    .getByRole("button", { name: /Viennese/ })
    .first()
    .click();
  await clickButton(page, "Decrease bars a minute");
  await captureScreen(page, "settings-dance-tempo");

  await clickButton(page, /Type beats/);
  await page.getByRole("textbox").fill("1770");
  await clickButton(page, "Done");
  await captureScreen(page, "settings-dance-tempo-error");

  await clickButton(page, "Cancel");
  await clickButton(page, "Save");
  await captureScreen(page, "settings-dances");

  await clickButton(page, "Reset all");
  await captureScreen(page, "settings-dances-reset");
});

test("setting a lock", async ({ page }) => {
  await openPreview(page, "fresh");
  await openLockSettings(page);
  await captureScreen(page, "lock-off");

  await clickButton(page, "Set a code");
  await clickDigits(page, "123456789012");
  await captureScreen(page, "lock-new-code");

  await clickButton(page, "Continue");
  await typeCode(page, "1", "Save code");
  await captureScreen(page, "lock-new-code-mismatch");

  await typeCode(page, CODE, "Continue");
  await typeCode(page, CODE, "Save code");
  await captureScreen(page, "lock-recovery-code");

  await clickButton(page, "I wrote it down");
  await captureScreen(page, "lock-options");

  await clickButton(page, /Remove lock/);
  await captureScreen(page, "lock-remove");
});

test("entering the code", async ({ page }) => {
  await openPreview(page, "fresh");
  await setLockCode(page, CODE);
  await captureScreen(page, "settings-locked");

  await clickButton(page, /Dances/);
  await clickDigits(page, "47");
  await captureScreen(page, "lock-keypad");

  await clickButton(page, "Unlock");
  await captureScreen(page, "lock-wrong-code");

  await clickButton(page, "Forgot the code?");
  await page.getByRole("textbox").fill("7K2M-Q9XD");
  await clickButton(page, "Remove lock");
  await captureScreen(page, "lock-forgot-code");

  await clickButton(page, "Close");
  await captureScreen(page, "lock-locked-route");
});

test("blocked entry", async ({ page }) => {
  await openPreview(page, "fresh");
  await setLockCode(page, CODE);
  await clickButton(page, "Unlock");
  for (const wrongCode of "12345") {
    await typeCode(page, wrongCode);
  }
  await expect(page.getByRole("timer")).toBeVisible();
  await captureScreen(page, "lock-blocked");
});

test("the keypad over another sheet", async ({ page }) => {
  await openPreview(page, "fresh");
  await setLockCode(page, CODE);
  await clickButton(page, /Dances/);
  await typeCode(page, CODE);
  await clickButton(page, /Quickstep/);
  await leaveApp(page);
  await clickButton(page, "Save");
  await clickDigits(page, "4");
  await captureScreen(page, "lock-keypad-over-sheet");
});

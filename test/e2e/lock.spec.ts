import { expect, type Page } from "@playwright/test";

import { leaveApp, setLockCode, typeCode } from "./keypad";
import { clickButton, openPreview, test } from "./preview";

const CODE = "4711";

let recoveryCode: string;

const getKeypad = (page: Page) =>
  page.getByRole("dialog", { name: "Enter code" });

const getEditorNameField = (page: Page) =>
  page.getByRole("textbox", { name: "Name" });

test.beforeEach(async ({ page }) => {
  await openPreview(page, "fresh");
  recoveryCode = await setLockCode(page, CODE);
});

test("a deep link to the editor opens only with the correct code", async ({
  page,
}) => {
  await page.goto("/rounds/new");

  await typeCode(page, "1147");
  await expect(page.getByText("Wrong code. 4 tries left.")).toBeVisible();
  await expect(getEditorNameField(page)).toBeHidden();

  await typeCode(page, CODE);
  await expect(getEditorNameField(page)).toBeVisible();
});

test("a setting changes only after the code", async ({ page }) => {
  const loudnessSwitch = page.getByRole("switch", {
    name: "Normalize loudness",
  });

  await loudnessSwitch.click();
  await clickButton(page, "Close");
  await expect(loudnessSwitch).toBeChecked();

  await loudnessSwitch.click();
  await typeCode(page, CODE);
  await expect(loudnessSwitch).not.toBeChecked();
});

test("the lock screen asks again after it is left", async ({ page }) => {
  await clickButton(page, /Settings Lock/);

  await expect(getKeypad(page)).toBeVisible();
});

test("five wrong codes block entry across a reload", async ({ page }) => {
  await clickButton(page, /Dances/);
  for (const wrongCode of "12345") {
    await typeCode(page, wrongCode);
  }
  await expect(page.getByRole("timer")).toBeVisible();
  // Frozen, so that a slow reload cannot outlast the block.
  await page.clock.setFixedTime(Date.now());

  await page.reload();

  await expect(page.getByRole("timer")).toBeVisible();
  await expect(page.getByRole("button", { name: "4" })).toBeDisabled();
});

test("the recovery code removes the lock", async ({ page }) => {
  await clickButton(page, /Settings Lock/);
  await clickButton(page, "Forgot the code?");

  await page.getByRole("textbox").fill(recoveryCode.toLowerCase());
  await clickButton(page, "Remove lock");

  await expect(page.getByText("The lock is off")).toBeVisible();
});

test("leaving the app locks the editor and keeps its edits", async ({
  page,
}) => {
  await page.goto("/rounds/new");
  await typeCode(page, CODE);
  await getEditorNameField(page).fill("Tuesday squad");

  await leaveApp(page);
  await expect(getEditorNameField(page)).toBeHidden();

  await clickButton(page, "Enter code");
  await typeCode(page, CODE);
  await expect(getEditorNameField(page)).toHaveValue("Tuesday squad");
});

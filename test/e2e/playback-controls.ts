import { expect, type Page } from "@playwright/test";

import { clickButton } from "./preview";

/** The player ignores taps for 500 ms after a start. */
const TAP_GUARD_TIMEOUT_MS = 600;
const HOLD_DURATION_MS = 1200;

export async function startSampleRound(page: Page, name: RegExp) {
  await clickButton(page, name);
  await clickButton(page, "Start");
  await expect(page.getByRole("timer")).toBeVisible();
}

async function getTimerCenter(page: Page) {
  const { x, y, width, height } = await page.getByRole("timer").boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function tapStage(page: Page) {
  await page.waitForTimeout(TAP_GUARD_TIMEOUT_MS);
  const { x, y } = await getTimerCenter(page);
  await page.mouse.click(x, y);
}

export async function swipeStageLeft(page: Page) {
  const { x, y } = await getTimerCenter(page);
  await page.mouse.move(x + 80, y);
  await page.mouse.down();
  await page.mouse.move(x - 80, y, { steps: 5 });
  await page.mouse.up();
}

export async function holdStopButton(page: Page) {
  await page
    .getByRole("button", { name: "Hold to stop" })
    .click({ delay: HOLD_DURATION_MS });
}

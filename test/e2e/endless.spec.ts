import { expect } from "@playwright/test";

import { holdStopButton, swipeStageLeft } from "./playback-controls";
import { clickButton, openPreview, openTab, test } from "./preview";

test.beforeEach(async ({ page }) => {
  await openPreview(page, "samples");
  await openTab(page, "Endless");
  await clickButton(page, /^Jive/);
});

test("the remaining time of the track runs down", async ({ page }) => {
  const timer = page.getByRole("timer");
  const initialText = await timer.textContent();

  await expect(timer).not.toHaveText(initialText);
});

test("a swipe changes the track", async ({ page }) => {
  const caption = page.getByTestId("stage-caption");
  const firstCaption = await caption.textContent();

  await swipeStageLeft(page);

  await expect(caption).not.toHaveText(firstCaption);
});

test("holding Stop returns to the dances", async ({ page }) => {
  await holdStopButton(page);

  await expect(page.getByRole("button", { name: /^Jive/ })).toBeVisible();
});

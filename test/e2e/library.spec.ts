import { expect } from "@playwright/test";

import { clickButton, openPreview, openTab, test } from "./preview";

test.beforeEach(async ({ page }) => {
  await openPreview(page, "samples");
  await openTab(page, "Library");
});

test("sorting by tempo lists the slowest tracks first", async ({ page }) => {
  const fastestRow = page.getByRole("button", { name: /^Top Hat Express/ });
  const waltzRow = page.getByRole("button", { name: /^First Snow/ });

  await clickButton(page, /^Sort/);
  await page.getByRole("radio", { name: "Tempo" }).click();

  await expect(waltzRow).toBeInViewport();
  await expect(fastestRow).not.toBeInViewport();
});

test("a dragged volume correction survives a reload", async ({ page }) => {
  await clickButton(page, /^Arena y Sol/);
  const slider = page.getByRole("slider", { name: "Volume correction" });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width * 0.75, y + height / 2, { steps: 5 });
  await page.mouse.up();
  // Edits are stored in order, so this one's result follows the slider's.
  await clickButton(page, "Increase skip the start");
  await expect(page.getByText("1 s", { exact: true })).toBeVisible();
  await page.reload();

  await expect(page.getByText("+3.0 dB")).toBeVisible();
});

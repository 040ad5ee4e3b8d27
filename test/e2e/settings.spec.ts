import { expect } from "@playwright/test";

import { clickButton, openPreview, openTab, test } from "./preview";

test.beforeEach(async ({ page }) => {
  await openPreview(page, "fresh");
  await openTab(page, "Settings");
});

test("a target tempo survives a reload", async ({ page }) => {
  await clickButton(page, /Dances/);
  await clickButton(page, /Quickstep/);
  await clickButton(page, "Increase bars a minute");
  await clickButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.reload();

  await expect(page.getByText("202 BPM")).toBeVisible();
});

test("a list in a sheet mounts only the rows near its viewport", async ({
  page,
}) => {
  await clickButton(page, /About Final Six/);
  await clickButton(page, /Libraries/);
  const rows = page.getByRole("dialog").getByRole("link");

  await expect(rows.first()).toBeInViewport();

  expect(await rows.count()).toBeLessThan(50);
});

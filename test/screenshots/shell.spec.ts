import { expect } from "@playwright/test";

import { clickButton, openPreview, test } from "../e2e/preview";
import { captureScreen } from "./capture";

test("unknown link", async ({ page }) => {
  await openPreview(page, "fresh");
  await page.goto("/unknown");
  await expect(page.getByText("Page not found")).toBeVisible();
  await captureScreen(page, "not-found");
});

test("database that cannot be opened", async ({ page, context }) => {
  await openPreview(page, "fresh");
  // A second tab cannot open the database that the first one holds.
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText(/open in another tab/)).toBeVisible();
  await captureScreen(secondPage, "launch-failure");
});

// On a page of its own, since React logs the caught error to the console.
test("error boundary", async ({ context }) => {
  const page = await context.newPage();
  await openPreview(page, "fresh");
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- It makes the editor throw while it formats its lengths.
    String.prototype.padStart = () => {
      throw new Error("Invalid length");
    };
  });
  await clickButton(page, "Create round");
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen(page, "error-boundary");
});

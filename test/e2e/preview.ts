import { test as base, expect, type Page } from "@playwright/test";

const LAUNCH_TIMEOUT_MS = 180_000;

/** Playwright's `test`, which also fails on a console error or an exception. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens Home with the samples, as a fresh install or with generated tracks. */
export async function openPreview(
  page: Page,
  content: "samples" | "fresh" | `tracks=${number}`,
) {
  await page.goto(`/?${content}`, { timeout: LAUNCH_TIMEOUT_MS });
  await expect(page.getByRole("tablist")).toBeVisible({
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

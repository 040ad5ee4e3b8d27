import { expect } from "@playwright/test";

import { openPreview, test } from "./preview";

const SAMPLE_ROUND_NAME = "Saturday Latin final";
const EMPTY_STATE_TITLE = "No final rounds yet";
const SEEDING_TIMEOUT_MS = 180_000;

test("the first launch has the samples, also after a reload", async ({
  page,
}) => {
  await page.goto("/");
  await expect(page.getByText(SAMPLE_ROUND_NAME)).toBeVisible({
    timeout: SEEDING_TIMEOUT_MS,
  });

  await page.reload();

  await expect(page.getByText(SAMPLE_ROUND_NAME)).toHaveCount(1);
});

test("?fresh removes the samples, and a reload does not add them", async ({
  page,
}) => {
  await openPreview(page, "samples");

  await openPreview(page, "fresh");
  await expect(page).toHaveURL("/");
  await page.reload();

  await expect(page.getByText(EMPTY_STATE_TITLE)).toBeVisible();
});

test("?samples restores the samples after a fresh install", async ({
  page,
}) => {
  await openPreview(page, "fresh");

  await openPreview(page, "samples");

  await expect(page.getByText(SAMPLE_ROUND_NAME)).toBeVisible();
});

test("?tracks fills the library with that many generated tracks", async ({
  page,
}) => {
  await page.goto("/library?tracks=600");

  await expect(page.getByPlaceholder("Search 600 tracks")).toBeVisible({
    timeout: SEEDING_TIMEOUT_MS,
  });
});

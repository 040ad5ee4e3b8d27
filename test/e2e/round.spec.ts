import { expect, type Page } from "@playwright/test";

import {
  holdStopButton,
  startSampleRound,
  swipeStageLeft,
  tapStage,
} from "./playback-controls";
import { clickButton, openPreview, openTab, test } from "./preview";

const FIXTURE_PATHS = ["waltz.mp3", "tango.m4a", "rumba.flac"].map(
  (name) => `test/fixtures/audio/${name}`,
);
const DANCE_TIMEOUT = { timeout: 45_000 };

async function importFixtures(page: Page) {
  await clickButton(page, "Set up music");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, /Choose files/);
  await (await fileChooser).setFiles(FIXTURE_PATHS);
}

async function typeLength(page: Page, rowName: RegExp, text: string) {
  await clickButton(page, rowName);
  await page.getByRole("textbox", { name: "Time" }).fill(text);
  await clickButton(page, "Set");
}

test("a new user reaches a playing final in six taps", async ({ page }) => {
  await openPreview(page, "fresh");

  await importFixtures(page);
  for (const name of ["Create round", "Save", "Save anyway", "Start"]) {
    await clickButton(page, name);
  }

  await expect(page.getByText("Harbor Lights")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText("1:38");
});

test("imported MP3, M4A and FLAC files play to the end of a round that survives a reload", async ({
  page,
}) => {
  await openPreview(page, "fresh");
  await importFixtures(page);
  await clickButton(page, "Create round");
  for (const name of ["Viennese Waltz", "Foxtrot", "Quickstep"]) {
    await clickButton(page, `Remove ${name}`);
  }
  await clickButton(page, "Add dance");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Rumba/ })
    .first()
    .click();
  await typeLength(page, /^Type dance length/, "0:30");
  await typeLength(page, /^Type break/, "2");
  await clickButton(page, "Save");

  await clickButton(page, "Start");
  for (const title of ["Harbor Lights", "Red Carnation", "Slow Tide"]) {
    await expect(page.getByText(title)).toBeVisible(DANCE_TIMEOUT);
    await expect(page.getByRole("timer")).toHaveText("0:25", DANCE_TIMEOUT);
  }
  await expect(page.getByText("Final complete")).toBeVisible(DANCE_TIMEOUT);
  await clickButton(page, "Done");

  await page.reload();
  await expect(page.getByText("Standard final")).toBeVisible();
  await openTab(page, "Log");
  await expect(page.getByText("Completed")).toBeVisible();
  await openTab(page, "Library");
  await expect(page.getByText("Slow Tide")).toBeVisible();
});

test.describe("gestures", () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, "samples");
    await startSampleRound(page, /Saturday Latin final/);
  });

  test("a tap pauses", async ({ page }) => {
    await tapStage(page);

    await expect(page.getByText("Paused · Tap to resume")).toBeVisible();
  });

  test("a swipe changes the track", async ({ page }) => {
    const caption = page.getByTestId("stage-caption");
    const firstCaption = await caption.textContent();

    await swipeStageLeft(page);

    await expect(caption).not.toHaveText(firstCaption);
  });

  test("a button press is not also a tap", async ({ page }) => {
    await expect(page.getByRole("timer")).toHaveText("1:38");

    await clickButton(page, "Faster");

    await expect(page.getByRole("timer")).toHaveText("1:34");
  });

  test("holding Stop asks for confirmation", async ({ page }) => {
    await holdStopButton(page);

    await expect(
      page.getByRole("dialog", { name: "Stop this round?" }),
    ).toBeVisible();
  });
});

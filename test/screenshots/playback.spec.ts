import { expect, type Page } from "@playwright/test";

import {
  holdStopButton,
  startSampleRound,
  tapStage,
} from "../e2e/playback-controls";
import { clickButton, openPreview, openTab, test } from "../e2e/preview";
import { captureScreen } from "./capture";

const MIN_LANDSCAPE_DIGIT_FRACTION = 0.4;
const CAP_HEIGHT_EM = 0.7;

async function startRound(page: Page, name: RegExp) {
  await page.clock.install();
  await openPreview(page, "samples");
  await startSampleRound(page, name);
}

async function skipDances(page: Page, danceCount: number) {
  for (let index = 0; index < danceCount; index++) {
    await tapStage(page);
    await clickButton(page, "Next dance");
  }
}

/** Runs the page's clock ahead until `text` appears. */
async function advanceUntil(page: Page, text: string | RegExp) {
  await expect(async () => {
    await page.clock.runFor(4000);
    await expect(page.getByText(text, { exact: true })).toBeVisible({
      timeout: 50,
    });
  }).toPass({ intervals: [0], timeout: 120_000 });
}

/** Keeps a break or lead-in open for the length of a capture. */
async function extendBreak(page: Page) {
  for (let index = 0; index < 4; index++) {
    await clickButton(page, "15 s more");
  }
}

test("dance, pause and stop", async ({ page }) => {
  await startRound(page, /Saturday Latin final/);
  await skipDances(page, 2);
  await page.clock.runFor(15_000);
  await captureScreen(page, "playback-dance");
  await tapStage(page);
  await captureScreen(page, "playback-paused");
  await holdStopButton(page);
  await captureScreen(page, "playback-stop");
});

test("pause by a call", async ({ page }) => {
  // The preview's audio elements are not in the document, so each one listens.
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      addEventListener("interruption", () => this.pause());
      return play.call(this);
    };
  });
  await startRound(page, /Stamina, full length/);
  await advanceUntil(page, /^1:5\d$/);
  await page.evaluate(() => dispatchEvent(new Event("interruption")));
  await expect(page.getByText(/Paused by a call/)).toBeVisible();
  await captureScreen(page, "playback-interrupted");
});

test("break", async ({ page }) => {
  await startRound(page, /Saturday Latin final/);
  await skipDances(page, 2);
  await advanceUntil(page, "Break");
  await extendBreak(page);
  await captureScreen(page, "playback-break");
});

test("competition mode", async ({ page }) => {
  await startRound(page, /Stamina, full length/);
  await skipDances(page, 1);
  await advanceUntil(page, "Start next dance");
  await captureScreen(page, "playback-waiting");
});

test("lead-in and heats", async ({ page }) => {
  await startRound(page, /Rhythm, two heats/);
  await extendBreak(page);
  await captureScreen(page, "playback-lead-in");
  await skipDances(page, 5);
  await captureScreen(page, "playback-heats");
});

test("summary", async ({ page }) => {
  await startRound(page, /Smooth warm-up/);
  await advanceUntil(page, "Final complete");
  await captureScreen(page, "playback-summary");
});

test("no music", async ({ page }) => {
  await openPreview(page, "fresh");
  await openTab(page, "Endless");
  await captureScreen(page, "endless-empty");
  await openTab(page, "Rounds");
  for (const name of ["Create round", "Save", "Save anyway", "Start"]) {
    await clickButton(page, name);
  }
  await captureScreen(page, "playback-no-music");
});

test("endless player", async ({ page }) => {
  await openPreview(page, "samples");
  await openTab(page, "Endless");
  await captureScreen(page, "endless");
  await clickButton(page, /Play one track/);
  await captureScreen(page, "endless-track-picker");
  await clickButton(page, "Close");
  await clickButton(page, /^Viennese Waltz/);
  await captureScreen(page, "endless-playing");
});

test("ended single track", async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.currentTime = (this.duration || 1) - 1;
      return play.call(this);
    };
  });
  await openPreview(page, "samples");
  await openTab(page, "Endless");
  await clickButton(page, /Play one track/);
  await page
    .getByRole("dialog")
    .getByText(/^Rumba · /)
    .first()
    .click();
  await expect(page.getByText(/Tap to play again/)).toBeVisible();
  await captureScreen(page, "endless-ended");
});

test("the countdown fills a landscape window", async ({ page }) => {
  await startRound(page, /Saturday Latin final/);
  for (const viewport of [
    { width: 844, height: 390 },
    { width: 1180, height: 820 },
  ]) {
    await page.setViewportSize(viewport);
    await expect
      .poll(async () => {
        const fontSize = await page
          .getByRole("timer")
          .evaluate((element) =>
            parseFloat(getComputedStyle(element).fontSize),
          );
        return (fontSize * CAP_HEIGHT_EM) / viewport.height;
      })
      .toBeGreaterThanOrEqual(MIN_LANDSCAPE_DIGIT_FRACTION);
  }
});

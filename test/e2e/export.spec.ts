import { expect, type Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import {
  chooseBackupFile,
  openBackupScreen,
  restoreRecords,
} from "@/test/e2e/backup-data";
import { clickButton, openPreview, openTab, test } from "@/test/e2e/preview";
import { buildTrack } from "@/test/support/builders";
import { parseCsv } from "@/test/support/csv";
import { buildLogEntry, buildLogItem } from "@/test/support/log-builders";

const TITLE = 'Очи чёрные, "live"\n舞曲';

const RECORDS = {
  tracks: [buildTrack({ title: "=SUM(A1)", bpm: 87, gainCorrectionDb: -1.5 })],
  logEntries: [
    buildLogEntry({
      startedAt: "2026-07-04T22:30:00.000Z",
      items: [buildLogItem({ trackTitle: TITLE })],
    }),
  ],
};

test.use({ timezoneId: "Europe/Prague" });

test.beforeEach(async ({ page }) => {
  await openPreview(page, "fresh");
  await restoreRecords(page, RECORDS);
});

/** The preview's share sheet is a download. */
async function downloadText(page: Page, buttonName: string) {
  const download = page.waitForEvent("download");
  await clickButton(page, buttonName);
  return readFile(await (await download).path(), "utf8");
}

test("shares the log as CSV in local time when no mail is set up", async ({
  page,
}) => {
  await clickButton(page, "Back");
  await openTab(page, "Log");
  await clickButton(page, "Export by email");
  await expect(page.getByText("No mail set up")).toBeVisible();

  expect(await downloadText(page, "Share")).toBe(
    '\uFEFF"Started","Ended","Final","Status","Round","Heat","Dance","Style","Track","Seconds played","Outcome"\r\n' +
      '"2026-07-05T00:30:00+02:00","2026-07-05T00:40:00+02:00","Standard final","completed",1,1,"Waltz","International Standard","Очи чёрные, ""live""\n舞曲",100,"played"\r\n',
  );
});

test("shares the tempi and ratings as CSV from Settings", async ({ page }) => {
  await clickButton(page, "Back");
  await openTab(page, "Settings");
  await clickButton(page, /^Tempo and ratings/);

  expect(parseCsv(await downloadText(page, "Share"))).toMatchObject([
    {
      Title: "'=SUM(A1)",
      "Bars per minute": "29",
      "Volume correction (dB)": "-1.5",
    },
  ]);
});

test("restores its own backup on a fresh install", async ({ page }) => {
  const backupText = await downloadText(page, "Back up");
  await openPreview(page, "fresh");

  await openBackupScreen(page);
  await chooseBackupFile(page, backupText);
  await clickButton(page, "Restore");
  await clickButton(page, "Open Library");

  await expect(page.getByText("=SUM(A1)")).toBeVisible();
});

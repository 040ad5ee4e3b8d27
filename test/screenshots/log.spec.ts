import { expect, type Page } from "@playwright/test";

import { getStyleDanceIds } from "@/lib/dances/catalog";
import {
  buildBackupText,
  chooseBackupFile,
  openBackupScreen,
  restoreRecords,
} from "@/test/e2e/backup-data";
import { clickButton, openPreview, openTab, test } from "@/test/e2e/preview";
import { captureScreen } from "@/test/screenshots/capture";
import {
  failTableReads,
  stallTableReads,
} from "@/test/screenshots/table-faults";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import { buildLogEntry, buildLogItem } from "@/test/support/log-builders";

const LONG_NAME = "Ten dance championship final, with six heats and ten rounds";

/** The largest entry: ten rounds of ten dances in six heats. */
function buildTenDanceEntry() {
  const danceIds = [
    ...getStyleDanceIds("standard"),
    ...getStyleDanceIds("latin"),
  ];
  const [first, second, ...otherItems] = Array.from(
    { length: 600 },
    (_, index) => {
      const danceIndex = Math.floor(index / 6) % 10;
      return buildLogItem({
        roundIndex: Math.floor(index / 60),
        danceIndex,
        heatIndex: index % 6,
        danceId: danceIds[danceIndex],
      });
    },
  );
  return buildLogEntry({
    id: "ten-dance",
    templateName: LONG_NAME,
    startedAt: new Date().toISOString(),
    items: [
      {
        ...first,
        trackTitle:
          "На сопках Маньчжурии (On the Hills of Manchuria), concert version",
        playedSec: 12,
        outcome: "skipped",
      },
      { ...first, playedSec: 88 },
      { ...second, trackId: null, trackTitle: "", outcome: "noMusic" },
      ...otherItems,
    ],
  });
}

async function openExtremeLog(page: Page) {
  await openPreview(page, "fresh");
  await restoreRecords(page, {
    logEntries: [
      buildTenDanceEntry(),
      buildLogEntry({
        templateName: "Warm-up",
        startedAt: "2024-05-20T08:00:00.000Z",
        status: "aborted",
        items: [],
      }),
    ],
  });
  await clickButton(page, "Back");
  await openTab(page, "Log");
}

test("empty log", async ({ page }) => {
  await openPreview(page, "fresh");
  await openTab(page, "Log");
  await expect(page.getByText("Nothing danced yet")).toBeVisible();
  await captureScreen(page, "log-empty");
});

test("loading and failed log", async ({ page }) => {
  await openPreview(page, "fresh");
  await stallTableReads(page, "log_entries");
  await openTab(page, "Log");
  await expect(page.getByText("Loading your log")).toBeVisible();
  await captureScreen(page, "log-loading");

  await failTableReads(page, "log_entries");
  await expect(page.getByText("Your log didn't load")).toBeVisible();
  await captureScreen(page, "log-failed");
});

test("sample log", async ({ page }) => {
  // Late in a week, so that the week's totals are not zero.
  await page.clock.setSystemTime("2026-03-14T21:00:00");
  await openPreview(page, "samples");
  await openTab(page, "Log");
  await expect(page.getByText("This week")).toBeVisible();
  await captureScreen(page, "log");

  await clickButton(page, "Export by email");
  await expect(page.getByText("No mail set up")).toBeVisible();
  await captureScreen(page, "log-no-mail");
  await clickButton(page, "Cancel");

  await clickButton(page, "Delete all entries");
  await captureScreen(page, "log-delete-all");
  await clickButton(page, "Cancel");

  await page
    .getByRole("button", { name: /Completed/ })
    .first()
    .click();
  await expect(page.getByText("Log entry")).toBeVisible();
  await captureScreen(page, "log-entry");

  await clickButton(page, "Delete this entry");
  await captureScreen(page, "log-entry-delete");
});

test("longest and shortest log entries", async ({ page }) => {
  await openExtremeLog(page);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, "log-extremes");

  await clickButton(page, /^Ten dance/);
  await captureScreen(page, "log-entry-longest");
  await clickButton(page, "Back");

  await clickButton(page, /^Warm-up/);
  await captureScreen(page, "log-entry-no-dances");
});

test("unknown log entry", async ({ page }) => {
  await openPreview(page, "fresh");
  await page.goto("/log/unknown");
  await expect(page.getByText("Entry not found")).toBeVisible();
  await captureScreen(page, "log-entry-not-found");
});

test("backup and restore", async ({ page }) => {
  const backupText = buildBackupText({
    settings: { tempoUnit: "bars" },
    tracks: Array.from({ length: 1412 }, () => buildTrack()),
    playlists: [{ id: "playlist", name: "Favorites", trackIds: [] }],
    templates: [buildTemplate(), buildTemplate({ style: "latin" })],
    logEntries: Array.from({ length: 86 }, () => buildLogEntry()),
  });
  await openPreview(page, "fresh");
  await openBackupScreen(page);
  await captureScreen(page, "backup");

  await chooseBackupFile(page, backupText.slice(0, 1000));
  await expect(page.getByText("Nothing was restored")).toBeVisible();
  await captureScreen(page, "restore-failed");
  await clickButton(page, "Done");

  await chooseBackupFile(page, backupText);
  await expect(page.getByText("Restore this backup?")).toBeVisible();
  await captureScreen(page, "restore-preview");

  await clickButton(page, "Restore");
  await expect(page.getByText("Backup restored")).toBeVisible();
  await captureScreen(page, "restore-done");
  await clickButton(page, "Done");

  await chooseBackupFile(page, backupText);
  await expect(page.getByText("Nothing to restore")).toBeVisible();
  await captureScreen(page, "restore-no-changes");
});

test("export from Settings", async ({ page }) => {
  await openPreview(page, "fresh");
  await openTab(page, "Settings");
  await clickButton(page, /^Tempo and ratings/);
  await captureScreen(page, "export-menu");

  await clickButton(page, "Export by email");
  await expect(page.getByText(/Nothing to export/)).toBeVisible();
});

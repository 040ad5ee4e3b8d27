import { expect, type Page } from "@playwright/test";

import { clickButton } from "./preview";

const LAUNCH_TIMEOUT_MS = 60_000;

/** Returns the text of a backup that holds only `records`. */
export function buildBackupText(records: object) {
  return JSON.stringify({
    format: "final-six-backup",
    version: 1,
    createdAt: "2027-01-04T10:00:00.000Z",
    settings: {},
    targetBpms: {},
    tracks: [],
    playlists: [],
    templates: [],
    logEntries: [],
    ...records,
  });
}

export async function openBackupScreen(page: Page) {
  await page.goto("/settings/backup");
  await expect(page.getByText("Restore a backup")).toBeVisible({
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

export async function chooseBackupFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose backup file");
  await (
    await fileChooser
  ).setFiles({
    name: "final-six-backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(text),
  });
}

/** Stores `records` through the restore screen, and ends on that screen. */
export async function restoreRecords(page: Page, records: object) {
  await openBackupScreen(page);
  await chooseBackupFile(page, buildBackupText(records));
  await clickButton(page, "Restore");
  await clickButton(page, "Done");
}

/** Sets up a round of sine tones through the app's own screens. */
import { execFileSync } from "node:child_process";

import { expect, type Page } from "@playwright/test";

import { BACKUP_FORMAT, BACKUP_VERSION } from "@/lib/backup/backup-format";
import type { RoundTemplate } from "@/lib/rounds/template";
import {
  clickButton,
  openPreview,
  openTab,
  test as previewTest,
} from "@/test/e2e/preview";
import { buildTemplate } from "@/test/support/builders";

import { startPulseServer, type PulseServer } from "./pulse-audio";

const TRACK_DURATION_SEC = 45;

/** Playwright's `test`, with Chromium playing into `pulseServer`. */
export const test = previewTest.extend<object, { pulseServer: PulseServer }>({
  pulseServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern here.
    async ({}, runTests) => {
      const pulseServer = await startPulseServer();
      await runTests(pulseServer);
      await pulseServer.stopServer();
    },
    { scope: "worker" },
  ],
  launchOptions: [
    ({ launchOptions, pulseServer }, runTests) =>
      runTests({
        ...launchOptions,
        ignoreDefaultArgs: ["--mute-audio"],
        env: pulseServer.env,
      }),
    { scope: "worker" },
  ],
});

export type ToneTrack = {
  /** Tells the import the dance and the tempo: "One (SW 29)". */
  name: string;
  peakDb: number;
  /** A number, or an FFmpeg expression of the time `t`. */
  frequencyHz: number | string;
};

function encodeTrack({ name, peakDb, frequencyHz }: ToneTrack) {
  const path = test.info().outputPath(`${name}.flac`);
  const waveform = `${10 ** (peakDb / 20)}*sin(2*PI*${frequencyHz}*t)`;
  const source = `aevalsrc='${waveform}':s=44100:d=${TRACK_DURATION_SEC}`;
  const tag = `title=${name}`;
  const input = ["-f", "lavfi", "-i", source];
  execFileSync("ffmpeg", ["-v", "error", ...input, "-metadata", tag, path]);
  return path;
}

function encodeBackup(template: RoundTemplate) {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: template.createdAt,
    settings: {},
    targetBpms: {},
    tracks: [],
    playlists: [],
    templates: [template],
    logEntries: [],
  };
  const buffer = Buffer.from(JSON.stringify(backup));
  return { name: "backup.json", mimeType: "application/json", buffer };
}

async function openFileChooser(page: Page, buttonName: string | RegExp) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    clickButton(page, buttonName),
  ]);
  return fileChooser;
}

async function restoreTemplate(page: Page, template: RoundTemplate) {
  await page.goto("/settings/backup");
  const fileChooser = await openFileChooser(page, "Choose backup file");
  await fileChooser.setFiles(encodeBackup(template));
  await clickButton(page, "Restore");
  await clickButton(page, "Done");
}

async function importTracks(page: Page, tracks: ToneTrack[]) {
  await page.goto("/library");
  await page.getByRole("button", { name: "Import" }).first().click();
  const fileChooser = await openFileChooser(page, /^Choose files/);
  await fileChooser.setFiles(tracks.map(encodeTrack));
  await clickButton(page, "Done");
  await expect(page.getByText(tracks[0].name)).toBeVisible();
  await expect(page.getByText("Measuring tempo and volume")).toBeHidden();
}

/** Leaves Home open with a round of a 30 s Waltz and a 30 s Tango. */
export async function prepareRound(
  page: Page,
  tracks: ToneTrack[],
  options: Partial<RoundTemplate>,
) {
  const template = buildTemplate({
    danceIds: ["standard-waltz", "standard-tango"],
    danceLengthSec: 30,
    ...options,
  });
  await openPreview(page, "fresh");
  await restoreTemplate(page, template);
  await importTracks(page, tracks);
  await openTab(page, "Rounds");
}

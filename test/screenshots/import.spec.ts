import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { clickButton, openPreview, test } from "../e2e/preview";
import { readAudioFixture } from "../support/audio-fixtures";
import { captureScreen } from "./capture";

const DANCE_DIRECTORIES =
  "Waltz,Tango,Viennese Waltz,Foxtrot,Quickstep,Samba,Cha Cha,Rumba,Paso Doble,Jive,Unsorted";

type Files = Record<string, Buffer>;

/** Trailing bytes give each copy of the fixture its own checksum. */
function createTrackFile(uniqueText: string) {
  return Buffer.concat([
    readAudioFixture("untagged.wav"),
    Buffer.from(uniqueText),
  ]);
}

function createFiles(
  count: number,
  getPath: (index: number) => string,
  createBytes = createTrackFile,
): Files {
  const paths = Array.from({ length: count }, (_, index) => getPath(index));
  return Object.fromEntries(
    paths.map((filePath) => [filePath, createBytes(filePath)]),
  );
}

function createCollection(trackCount: number) {
  const directories = DANCE_DIRECTORIES.split(",");
  return createFiles(
    trackCount,
    (index) =>
      `${directories[index % directories.length]}/Evening Song ${index}.wav`,
  );
}

async function openSourceSheet(page: Page) {
  await openPreview(page, "fresh");
  await clickButton(page, "Set up music");
}

async function importFiles(page: Page, files: Files) {
  const directory = test.info().outputPath("Dance music");
  for (const [relativePath, bytes] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, bytes);
  }
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, /Choose a music folder/);
  await (await fileChooser).setFiles(directory);
}

function waitForHeading(page: Page, name: string) {
  return expect(page.getByRole("heading", { name })).toBeVisible({
    timeout: 60_000,
  });
}

test("import: source and report", async ({ page }) => {
  await openSourceSheet(page);
  await captureScreen(page, "import-source");

  await importFiles(page, {
    ...createCollection(38),
    "Waltz/Favorite.wav": createTrackFile("Waltz/Evening Song 0.wav"),
    "Tango/La Noche.wma": readAudioFixture("untagged.wma"),
  });
  await waitForHeading(page, "Import complete");
  await captureScreen(page, "import-report");
});

test("import: progress and cancel", async ({ page }) => {
  await openSourceSheet(page);
  // Holds the 15th copy until the page receives the event "resume-import".
  await page.evaluate(() => {
    let readCount = 0;
    File.prototype.arrayBuffer = async function readSlowly() {
      await new Promise((resolve) =>
        ++readCount === 15
          ? addEventListener("resume-import", resolve)
          : setTimeout(resolve, 110),
      );
      return Blob.prototype.arrayBuffer.call(this);
    };
  });
  await importFiles(page, createCollection(38));
  await expect(page.getByText("14", { exact: true })).toBeVisible();
  await captureScreen(page, "import-progress");

  await clickButton(page, "Cancel");
  await page.evaluate(() => dispatchEvent(new Event("resume-import")));
  await waitForHeading(page, "Import stopped");
  await captureScreen(page, "import-stopped");
});

test("import: rejected files", async ({ page }) => {
  await openSourceSheet(page);
  await importFiles(page, {
    "Downloads/Unfinished.m4a": readAudioFixture("tango.m4a").subarray(0, 5000),
    "Downloads/夜来香 (伦巴).mp3": Buffer.alloc(0),
    "Notes on the routine for the regional championship in spring.txt":
      Buffer.from("Natural turn"),
    ...createFiles(
      40,
      (index) => `Old collection/Track ${index}.wma`,
      () => readAudioFixture("untagged.wma"),
    ),
  });
  await waitForHeading(page, "Nothing imported");
  await captureScreen(page, "import-nothing");

  await clickButton(page, /43 files not imported/);
  await captureScreen(page, "import-rejected-files");
});

test("import: a folder without music", async ({ page }) => {
  await openSourceSheet(page);
  await importFiles(page, { "cover.jpg": Buffer.from("image") });
  await waitForHeading(page, "No music found");
  await captureScreen(page, "import-no-music");
});

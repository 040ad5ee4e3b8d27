import { expect, type Page } from "@playwright/test";

import { createSynthesizer } from "../../dev/sample-library/instruments";
import { renderTrack } from "../../dev/sample-library/render-track";
import { RHYTHMS } from "../../dev/sample-library/rhythms";
import { createSeededRandom } from "../../dev/seeded-random";
import { setLockCode } from "../e2e/keypad";
import { clickButton, openPreview, openTab, test } from "../e2e/preview";
import { captureScreen } from "./capture";
import { failTableReads, stallTableReads } from "./table-faults";

const LONG_TITLE =
  "Sur le beau Danube bleu, sous les étoiles (Extended Gala Version) 美しく青きドナウ";

async function openLibrary(page: Page, content: "samples" | "fresh") {
  await openPreview(page, content);
  await openTab(page, "Library");
}

async function openTrack(page: Page, title: string) {
  await page.getByRole("searchbox").fill(title);
  await clickButton(page, new RegExp(`^${title}`));
}

/** Imports a Waltz rhythm at `bpm` under each title. */
async function importTracks(page: Page, bpmByTitle: Record<string, number>) {
  const files = Object.entries(bpmByTitle).map(([title, bpm]) => {
    const tags = { title, artist: "", album: "", genre: "", rating: 0 };
    const track = {
      tags: { ...tags, bpm: null },
      rhythm: RHYTHMS.W,
      bpm,
      peakDb: -3,
      minDurationSec: 40,
    };
    const bytes = renderTrack(
      createSynthesizer(),
      track,
      createSeededRandom(1),
    );
    return { name: `${title}.wav`, mimeType: "", buffer: Buffer.from(bytes) };
  });
  await clickButton(page, "Import");
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, /Choose files/);
  await (await fileChooser).setFiles(files);
  await clickButton(page, "Done");
}

function deleteStoredFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open("final-six-files");
        request.onsuccess = () => {
          const transaction = request.result.transaction("blobs", "readwrite");
          transaction.objectStore("blobs").clear();
          transaction.oncomplete = () => resolve(null);
        };
      }),
  );
}

test("library list", async ({ page }) => {
  await openLibrary(page, "samples");
  const analysisStatus = page.getByText("Measuring tempo and volume");
  await expect(analysisStatus).toBeVisible();
  await captureScreen(page, "library-measuring");

  await expect(analysisStatus).toBeHidden({ timeout: 180_000 });
  await captureScreen(page, "library");

  await clickButton(page, /^Sort/);
  await captureScreen(page, "library-sort");

  await page.getByRole("radio", { name: "Dance" }).click();
  await clickButton(page, "Dance");
  await page.getByRole("checkbox", { name: /^Tango/ }).click();
  await captureScreen(page, "library-filter-sheet");

  await clickButton(page, /^Show \d/);
  await page.getByRole("searchbox").fill("moon");
  await captureScreen(page, "library-no-results");
});

test("loading and failed library", async ({ page }) => {
  await openLibrary(page, "fresh");
  await stallTableReads(page, "tracks");
  await page.reload();
  await expect(page.getByText("Loading your music")).toBeVisible();
  await captureScreen(page, "library-loading");

  await failTableReads(page, "tracks");
  await expect(page.getByText("Your music didn't load")).toBeVisible();
  await clickButton(page, /disk I\/O error/);
  await captureScreen(page, "library-failed");
});

test("library selection", async ({ page }) => {
  await openLibrary(page, "samples");
  await clickButton(page, "Select");
  await page.getByRole("checkbox", { name: /^Agua/ }).click();
  await page.getByRole("checkbox", { name: /^Arena/ }).click();
  await captureScreen(page, "library-selection");

  for (const [buttonName, screenName] of [
    ["Assign dance", "library-assign-dance"],
    ["Rate", "library-rate"],
    ["Add to playlist", "library-add-to-playlist"],
    ["Delete", "library-delete"],
  ]) {
    await clickButton(page, buttonName);
    await captureScreen(page, screenName);
    await clickButton(page, "Close");
  }
});

test("track detail", async ({ page }) => {
  await openLibrary(page, "samples");
  await openTrack(page, "Agua Quieta");
  await expect(page.getByText("Detected")).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, "track");

  for (let tapCount = 0; tapCount < 6; tapCount++) {
    await clickButton(page, "Tap tempo");
    await page.waitForTimeout(500);
  }
  await expect(page.getByText(/ taps · /)).toBeVisible();
  await page.getByText("Discard").scrollIntoViewIfNeeded();
  await captureScreen(page, "track-tapped");

  await clickButton(page, "Type tempo");
  await page.getByRole("textbox").fill("1020");
  await clickButton(page, "Save");
  await captureScreen(page, "track-typed-tempo-error");

  await page.getByRole("textbox").fill("25,5");
  await clickButton(page, "Save");
  await captureScreen(page, "track-typed-bars");

  await clickButton(page, "Use 102 BPM");
  await clickButton(page, "Back");
  await openTrack(page, "Plaza Mayor");
  await clickButton(page, "Listen");
  await clickButton(page, "Mark now");
  await page.getByText("Delete track").scrollIntoViewIfNeeded();
  await captureScreen(page, "track-paso-doble");
});

test("tracks that need attention", async ({ page }) => {
  await openLibrary(page, "fresh");
  await captureScreen(page, "library-empty");

  await importTracks(page, { "The Last Waltz": 98, [LONG_TITLE]: 87 });
  await expect(page.getByText("98 BPM?")).toBeVisible();
  await captureScreen(page, "library-to-review");

  await clickButton(page, /^The Last Waltz/);
  await captureScreen(page, "track-to-review");

  await clickButton(page, "Back");
  await clickButton(page, "Assign");
  await captureScreen(page, "assign");

  await clickButton(page, "Skip");
  await captureScreen(page, "assign-guess");

  await clickButton(page, "That's right");
  await captureScreen(page, "assign-done");

  await clickButton(page, "Done");
  await deleteStoredFiles(page);
  await clickButton(page, /^Sur le beau/);
  await clickButton(page, "Play preview");
  await expect(page.getByText(/^The file is missing/)).toBeVisible();
  await clickButton(page, /^This track's file is missing/);
  await captureScreen(page, "track-missing");

  await clickButton(page, "Back");
  await setLockCode(page, "4711");
  await openTab(page, "Library");
  await clickButton(page, /^The Last Waltz/);
  await captureScreen(page, "track-locked");

  await page.goto("/tracks/unknown");
  await expect(page.getByText("Track not found")).toBeVisible();
  await captureScreen(page, "track-not-found");
});

test("playlists", async ({ page }) => {
  await openLibrary(page, "samples");
  await clickButton(page, "Playlists");
  await captureScreen(page, "playlists");

  await clickButton(page, /^Latin practice/);
  await captureScreen(page, "playlist");

  await clickButton(page, "Add tracks");
  await captureScreen(page, "track-picker");

  await page.getByRole("checkbox", { name: /^Boardwalk/ }).click();
  await clickButton(page, "Close");
  await captureScreen(page, "track-picker-unsaved");

  await clickButton(page, "Discard");
  await clickButton(page, "Playlist options");
  await clickButton(page, "Delete playlist");
  await captureScreen(page, "playlist-delete");
});

test("first playlist", async ({ page }) => {
  await openLibrary(page, "fresh");
  await clickButton(page, "Playlists");
  await captureScreen(page, "playlists-empty");

  await clickButton(page, "Create playlist");
  await clickButton(page, "Create");
  await captureScreen(page, "playlist-name-error");

  await page.getByRole("textbox").fill("Spring showcase, second half, seniors");
  await clickButton(page, "Create");
  await captureScreen(page, "playlist-empty");
});

import { cpSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { clickButton, openPreview, openTab, test } from "./preview";

const FIXTURE_PATH = path.resolve(__dirname, "../fixtures/audio/untagged.mp3");

test("a picked directory keeps its tree, which names the dance", async ({
  page,
}, testInfo) => {
  const directory = testInfo.outputPath("Music");
  cpSync(
    FIXTURE_PATH,
    path.join(directory, "Quickstep", "Disc 1", "Opening.mp3"),
  );
  writeFileSync(path.join(directory, "cover.jpg"), "An image");
  await openPreview(page, "fresh");
  await openTab(page, "Library");
  await page
    .getByRole("button", { name: /^Import/ })
    .first()
    .click();

  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, /Choose a music folder/);
  await (await fileChooser).setFiles(directory);
  await clickButton(page, "Done");

  await expect(
    page.getByRole("button", { name: /Opening.*Quickstep/ }),
  ).toBeVisible();
});

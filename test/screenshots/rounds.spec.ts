import { expect, type Page } from "@playwright/test";

import { clickButton, openPreview, test } from "../e2e/preview";
import { captureScreen } from "./capture";

async function openEditor(page: Page) {
  await openPreview(page, "samples");
  await clickButton(page, /Saturday Latin final/);
  await clickButton(page, "Edit");
}

async function scrollToButton(page: Page, name: RegExp) {
  await page
    .getByRole("button", { name })
    .evaluate((button) => button.scrollIntoView());
}

async function expandGroup(page: Page, name: RegExp) {
  await clickButton(page, name);
  await scrollToButton(page, name);
}

test("Home and a first round without music", async ({ page }) => {
  await openPreview(page, "fresh");
  await expect(page.getByText("Set up music")).toBeVisible();
  await captureScreen(page, "rounds-empty");

  await clickButton(page, "Create round");
  await captureScreen(page, "round-editor-new");

  await clickButton(page, "Save");
  await captureScreen(page, "round-editor-no-music");

  await clickButton(page, "Save anyway");
  await page.getByRole("button", { name: "Start" }).hover();
  await captureScreen(page, "rounds-warning");
});

test("Home with rounds", async ({ page }) => {
  await openPreview(page, "samples");
  await clickButton(page, /Saturday Latin final/);
  await captureScreen(page, "rounds-selected");

  await clickButton(page, "More");
  await captureScreen(page, "rounds-menu");

  await clickButton(page, "Delete");
  await captureScreen(page, "rounds-delete");
});

test("the editor's dances", async ({ page }) => {
  await openEditor(page);
  await captureScreen(page, "round-editor");

  await clickButton(page, /^Paso Doble,/);
  await page.getByRole("radio", { name: "Its own length" }).click();
  await captureScreen(page, "round-editor-dance");
  await clickButton(page, "Done");

  await clickButton(page, "Add dance");
  await captureScreen(page, "round-editor-add-dance");
  await clickButton(page, "Close");

  await clickButton(page, "Back");
  await expect(page.getByText("Discard your changes?")).toBeVisible();
  await captureScreen(page, "round-editor-discard");
});

test("the editor's options", async ({ page }) => {
  await openEditor(page);
  await scrollToButton(page, /^Decrease dance length/);
  await captureScreen(page, "round-editor-timing");

  await page.getByRole("button", { name: /Heats, rest/ }).click();
  await page.getByRole("switch", { name: "Own rest between rounds" }).click();
  await scrollToButton(page, /Heats, rest/);
  await captureScreen(page, "round-editor-heats");

  await clickButton(page, /How tracks play/);
  await clickButton(page, /Tempo and rating/);
  await page.getByRole("switch", { name: "Tempo filter" }).click();
  await page.getByRole("radio", { name: "3 stars" }).click();
  await scrollToButton(page, /Tempo and rating/);
  await captureScreen(page, "round-editor-filters");

  await expandGroup(page, /Breaks and signals/);
  await captureScreen(page, "round-editor-signals");
});

test("the editor's sources", async ({ page }) => {
  await openEditor(page);
  await expandGroup(page, /Music sources/);
  await clickButton(page, /Albums/);
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "round-editor-albums");

  await clickButton(page, "Done");
  await captureScreen(page, "round-editor-sources");
});

test("a search among many albums", async ({ page }) => {
  await openPreview(page, "tracks=1500");
  await clickButton(page, "New round");
  await expandGroup(page, /Music sources/);
  await clickButton(page, /Albums/);
  await page.getByRole("searchbox").fill("no such album");
  await captureScreen(page, "round-editor-albums-no-results");
});

test("the editor's errors", async ({ page }) => {
  await openEditor(page);
  await clickButton(page, /^Type break,/);
  await page.getByRole("textbox", { name: "Time" }).fill("1.5");
  await clickButton(page, "Set");
  await captureScreen(page, "round-editor-typed-length");

  await page.getByRole("textbox", { name: "Time" }).fill("5");
  await clickButton(page, "Set");
  await clickButton(page, "Save");
  await captureScreen(page, "round-editor-signal-error");

  await page.getByRole("textbox", { name: "Name" }).fill("");
  for (const name of ["Samba", "Cha Cha", "Rumba", "Paso Doble", "Jive"]) {
    await clickButton(page, `Remove ${name}`);
  }
  await clickButton(page, "Save");
  await captureScreen(page, "round-editor-errors");

  await page.goto("/rounds/unknown");
  await expect(page.getByText("Round not found")).toBeVisible();
  await captureScreen(page, "round-editor-not-found");
});

test("ten dances in six heats", async ({ page }) => {
  await openEditor(page);
  await page
    .getByRole("textbox", { name: "Name" })
    .fill("Чемпионат 十项全能 Ten Dance, Saturday stamina training");
  for (const name of [
    "Waltz",
    "Tango",
    "Viennese Waltz",
    "Foxtrot",
    "Quickstep",
  ]) {
    await clickButton(page, "Add dance");
    await page
      .getByRole("group", { name: "International Standard" })
      .getByText(name, { exact: true })
      .click();
  }
  await captureScreen(page, "round-editor-full");

  await clickButton(page, /Heats, rest/);
  await page
    .getByRole("button", { name: "Increase heats" })
    .click({ clickCount: 5, delay: 100 });
  await clickButton(page, "Save");
  await expect(page.getByText(/10\sdances.*6\sheats/)).toBeVisible();
  await captureScreen(page, "rounds-full");

  await clickButton(page, "Start");
  await expect(page.getByRole("timer")).toBeVisible();
  await captureScreen(page, "playback-full");
});

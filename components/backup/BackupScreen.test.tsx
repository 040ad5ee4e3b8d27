import { screen } from "@testing-library/react-native";

import {
  createBackupText,
  LINKED_DATA,
  selectBackupFile,
} from "@/test/support/backup";
import { renderLockedApp, typeCode } from "@/test/support/keypad";
import { LOCK_CODE } from "@/test/support/lock";
import { pressControl, renderApp } from "@/test/support/render-app";

function renderScreen(options = {}) {
  return renderApp({ initialUrl: "/settings/backup", ...options });
}

async function chooseFile(services, text) {
  selectBackupFile(services, text);
  await pressControl("Choose backup file");
}

function countTracks({ sqliteConnection }) {
  return sqliteConnection.prepare("select count(*) from tracks").pluck().get();
}

it("shares a backup of the stored data", async () => {
  const { fileStore, shareSheet } = await renderScreen(LINKED_DATA);

  await pressControl("Back up");

  const [path] = shareSheet.shareFile.mock.lastCall;
  expect(JSON.parse(await fileStore.readText(path)).tracks).toHaveLength(2);
});

it("reports a disk too full for the backup", async () => {
  const { fileStore } = await renderScreen();
  fileStore.capacityBytes = 0;

  await pressControl("Back up");

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

it("stores nothing when the preview is cancelled", async () => {
  const services = await renderScreen();
  await chooseFile(services, await createBackupText());
  expect(screen.getByLabelText("New tracks: 2")).toBeOnTheScreen();

  await pressControl("Cancel");

  expect(countTracks(services)).toBe(0);
});

it("restores and names the tracks that need an import", async () => {
  const services = await renderScreen();
  await chooseFile(services, await createBackupText());

  await pressControl("Restore");

  expect(screen.getByText(/2 missing tracks/)).toBeOnTheScreen();
  expect(countTracks(services)).toBe(2);
});

it("says so when the device already has everything", async () => {
  const services = await renderScreen(LINKED_DATA);

  await chooseFile(services, await createBackupText());

  expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
});

it("shows the cause of a rejected file", async () => {
  const services = await renderScreen();

  await chooseFile(services, (await createBackupText()).slice(0, 200));

  expect(screen.getByText(/incomplete or damaged/)).toBeOnTheScreen();
});

it("stays on the screen when the picker is cancelled", async () => {
  await renderScreen();

  await pressControl("Choose backup file");

  expect(screen.getByRole("button", { name: "Back up" })).toBeEnabled();
});

it("restores only after the code when an area is locked", async () => {
  const { services } = await renderLockedApp({
    initialUrl: "/settings/backup",
    areas: ["roundEditing"],
  });
  await chooseFile(services, await createBackupText());
  await pressControl("Restore");
  expect(countTracks(services)).toBe(0);

  await typeCode(LOCK_CODE);

  expect(screen.getByText("Backup restored")).toBeOnTheScreen();
});

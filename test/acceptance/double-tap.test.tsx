import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test/fakes/fake-services";
import { renderLockedApp, typeCode } from "@/test/support/keypad";
import { LOCK_CODE } from "@/test/support/lock";
import { startRoundFromHome } from "@/test/support/playback-screen";
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  renderApp,
} from "@/test/support/render-app";
import {
  openSaveControl,
  renderStoredData,
  SAVE_CONTROLS,
} from "@/test/support/save-controls";

const TAP_INTERVAL_MS = 150;

/**
 * Covers both timings of a second tap: before the next render, and after the
 * action has finished if `element` is still mounted.
 */
async function tapRepeatedly(element) {
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await advanceTime(TAP_INTERVAL_MS);
  if (screen.UNSAFE_root.findAll((other) => other === element).length > 0) {
    fireEvent.press(element);
  }
  await flushPendingWork();
}

function doubleTapButton(name: string | RegExp) {
  return tapRepeatedly(screen.getByRole("button", { name }));
}

function countLogEntries({ sqliteConnection }) {
  return sqliteConnection
    .prepare("select count(*) from log_entries")
    .pluck()
    .get();
}

it.each(SAVE_CONTROLS)("$title saves once", async (control) => {
  const { element, readValue } = await openSaveControl(control);

  await tapRepeatedly(element);

  expect(readValue()).toBe(control.expected);
  expect(
    screen.queryByText(/didn't work|already have|been deleted/),
  ).toBeNull();
});

it("Save code stores one code", async () => {
  const { secureStore } = await renderStoredData("/settings/lock");
  await pressControl("Set a code");
  await typeCode("7", "Continue");
  await pressControl("7");
  const writeValue = jest.spyOn(secureStore, "writeValue");

  await doubleTapButton("Save code");

  expect(
    writeValue.mock.calls.filter(([, json]) => json.includes("codeHash")),
  ).toHaveLength(1);
});

it("Remove removes the lock and asks for no further code", async () => {
  await renderLockedApp({ initialUrl: "/settings/lock" });
  await typeCode(LOCK_CODE);
  await pressControl(/Remove lock/);

  await doubleTapButton("Remove");

  expect(screen.getByRole("button", { name: "Set a code" })).toBeOnTheScreen();
});

it("Unlock counts a wrong code once", async () => {
  await renderLockedApp({ initialUrl: "/settings/lock" });
  await pressControl("9");

  await doubleTapButton("Unlock");

  expect(screen.getByText(/4 tries/)).toBeOnTheScreen();
});

it("Start next dance leaves the dance playing", async () => {
  const { audioSystem } = await startRoundFromHome({ competitionMode: true });
  await advanceTime(90_000);

  await doubleTapButton(/^Start next dance/);

  expect(audioSystem.getSoundingTrackId()).toBe("tango");
});

it.each([
  ["Back up", "/settings/backup"],
  ["Share", "/log"],
])("%s opens one share sheet", async (name, url) => {
  const { shareSheet } = await renderStoredData(url);
  // The promise is pending while the system's sheet is open.
  shareSheet.shareFile.mockReturnValue(new Promise(() => undefined));

  await doubleTapButton(name);

  expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

it("Share in Settings opens one share sheet", async () => {
  const { shareSheet } = await renderStoredData("/settings");
  await pressControl(/^Tempo and ratings/);

  await doubleTapButton("Share");

  expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

it("Try again opens the database once", async () => {
  const services = createFakeServices();
  const openSqlDriver = jest
    .spyOn(services, "openSqlDriver")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await renderApp({ services });
  openSqlDriver.mockClear();

  await doubleTapButton("Try again");

  expect(openSqlDriver).toHaveBeenCalledTimes(1);
});

it("a track in the Endless Player's picker plays once", async () => {
  const { audioSystem } = await renderStoredData("/endless");
  await pressControl(/^Play one track/);

  await doubleTapButton(/^Brisa/);

  expect(audioSystem.players.filter(({ uri }) => uri !== null)).toHaveLength(1);
});

it("Choose backup file opens one picker", async () => {
  const { filePicker } = await renderStoredData("/settings/backup");
  filePicker.pickBackupFile = jest.fn(() => new Promise(() => undefined));

  await doubleTapButton("Choose backup file");

  expect(filePicker.pickBackupFile).toHaveBeenCalledTimes(1);
});

it("Again starts one round", async () => {
  const services = await startRoundFromHome({ danceIds: ["standard-waltz"] });
  await advanceTime(65_000);

  await doubleTapButton("Again");

  expect(countLogEntries(services)).toBe(2);
});

it.each([
  ["Waltz, 1 track", "/endless", "Brisa"],
  ["Play preview", "/tracks/Alba", "Alba"],
  ["Listen", "/tracks/Alba", "Alba"],
])("%s plays one track", async (name, url, expectedTrackId) => {
  const { audioSystem } = await renderStoredData(url);

  await doubleTapButton(name);

  expect(audioSystem.getSoundingTrackId()).toBe(expectedTrackId);
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState, type AppStateStatus } from "react-native";

import { queryKeypad, renderLockedApp, typeCode } from "@/test/support/keypad";
import { LOCK_CODE } from "@/test/support/lock";
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  renderApp,
} from "@/test/support/render-app";

const initialUrl = "/settings/dances";

const queryContent = () => screen.queryByText("International Standard");

async function changeAppState(appState: AppStateStatus) {
  await act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      if (type === "change") {
        listener(appState);
      }
    }
  });
  await flushPendingWork();
}

async function typeWrongCodes(count: number) {
  for (let index = 0; index < count; index++) {
    await typeCode("1");
  }
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it("shows the locked state after the keypad is closed", async () => {
  await renderLockedApp({ initialUrl });

  await pressControl("Close");

  expect(screen.getByText("Settings are locked")).toBeOnTheScreen();
  expect(queryContent()).toBeNull();
});

it("opens the keypad again from the locked state", async () => {
  await renderLockedApp({ initialUrl });
  await pressControl("Close");

  await pressControl("Enter code");
  await typeCode(LOCK_CODE);

  expect(queryContent()).toBeOnTheScreen();
});

it("deletes a mistyped digit", async () => {
  await renderLockedApp({ initialUrl });
  await pressControl("9");

  await pressControl("Delete last digit");
  await typeCode(LOCK_CODE);

  expect(queryContent()).toBeOnTheScreen();
});

it("counts a block down and disables the digits", async () => {
  await renderLockedApp({ initialUrl });
  await typeWrongCodes(5);

  await advanceTime(12_000);

  expect(screen.getByText("0:18")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "4" })).toBeDisabled();
});

it("accepts the code when the block is over", async () => {
  await renderLockedApp({ initialUrl });
  await typeWrongCodes(5);

  await advanceTime(30_000);
  await typeCode(LOCK_CODE);

  expect(queryContent()).toBeOnTheScreen();
});

it("shows the countdown after a restart", async () => {
  const { services } = await renderLockedApp({ initialUrl });
  await typeWrongCodes(5);
  screen.unmount();

  await renderApp({ initialUrl, services });

  expect(screen.getByText("0:30")).toBeOnTheScreen();
});

it("opens with the recovery code", async () => {
  const { recoveryCode } = await renderLockedApp({ initialUrl });

  await pressControl("Forgot the code?");
  fireEvent.changeText(
    screen.getByLabelText("Recovery code"),
    recoveryCode.toLowerCase(),
  );
  await pressControl("Remove lock");

  expect(queryContent()).toBeOnTheScreen();
});

it("drops the count of tries when the recovery form was opened", async () => {
  await renderLockedApp({ initialUrl });
  await typeWrongCodes(1);

  await pressControl("Forgot the code?");
  await pressControl("Back");

  expect(screen.queryByText(/tries left/)).toBeNull();
});

it("names an unreadable secure store as the cause", async () => {
  const { services } = await renderLockedApp({ initialUrl });
  services.secureStore.isAccessible = false;

  await typeCode(LOCK_CODE);

  expect(screen.getByText(/can't read the lock/)).toBeOnTheScreen();
});

it("asks again after the user has left the area", async () => {
  await renderLockedApp({ initialUrl });
  await typeCode(LOCK_CODE);

  await act(async () => router.replace("/unknown"));
  await act(async () => router.replace(initialUrl));
  await flushPendingWork();

  expect(queryKeypad()).toBeOnTheScreen();
});

it("hides the screen when the app goes to the background", async () => {
  await renderLockedApp({ initialUrl });
  await typeCode(LOCK_CODE);

  await changeAppState("background");

  expect(queryContent()).toBeNull();
});

it("stays open when the app is only inactive", async () => {
  await renderLockedApp({ initialUrl });
  await typeCode(LOCK_CODE);

  await changeAppState("inactive");

  expect(queryContent()).toBeOnTheScreen();
});

it("saves an edit made before the background once the code is entered", async () => {
  await renderLockedApp({ initialUrl });
  await typeCode(LOCK_CODE);
  await pressControl(/Quickstep/);
  await pressControl("Increase beats a minute");
  await changeAppState("background");

  await pressControl("Save");
  await typeCode(LOCK_CODE);

  expect(screen.getByText("201 BPM")).toBeOnTheScreen();
});

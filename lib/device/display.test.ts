import { AppState, Platform } from "react-native";

import { allowAllOrientations, deviceDisplay } from "@/lib/device/display";
import { activeTags } from "@/test/doubles/expo-keep-awake";
import { fakeScreen } from "@/test/doubles/expo-screen-orientation";

jest.mock("expo-keep-awake", () =>
  jest.requireActual("@/test/doubles/expo-keep-awake"),
);
jest.mock("expo-screen-orientation", () =>
  jest.requireActual("@/test/doubles/expo-screen-orientation"),
);

const IS_IOS = Platform.OS === "ios";

beforeEach(() => {
  fakeScreen.hasFaceId = true;
});

afterEach(() => jest.restoreAllMocks());

it("requests fullUser on Android and makes no call on iOS", async () => {
  await allowAllOrientations();

  expect(fakeScreen.requestedOrientation).toBe(IS_IOS ? null : 13);
});

if (!IS_IOS) {
  it("requests fullUser again for a new activity", async () => {
    await allowAllOrientations();
    const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    fakeScreen.requestedOrientation = null;

    onChange("active");

    expect(fakeScreen.requestedOrientation).toBe(13);
  });
}

it("rotates upside down unless it is an iPhone with Face ID", async () => {
  expect(await deviceDisplay.canRotateUpsideDown()).toBe(!IS_IOS);
});

it("rotates upside down on a phone with a Home button", async () => {
  fakeScreen.hasFaceId = false;

  expect(await deviceDisplay.canRotateUpsideDown()).toBe(true);
});

if (Platform.OS === "ios") {
  const iosPlatform = Platform;

  it("rotates upside down on an iPad with Face ID", async () => {
    jest.spyOn(iosPlatform, "isPad", "get").mockReturnValue(true);

    expect(await deviceDisplay.canRotateUpsideDown()).toBe(true);
  });
}

it("keeps the screen awake until one call releases it", () => {
  deviceDisplay.setKeepAwake(true);
  deviceDisplay.setKeepAwake(true);
  expect(activeTags.size).toBe(1);

  deviceDisplay.setKeepAwake(false);
  expect(activeTags.size).toBe(0);
});

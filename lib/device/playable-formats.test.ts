import { Platform } from "react-native";

import { getPlayableFormats } from "@/lib/device/playable-formats";

function getFormatsOn(os: "ios" | "android", version: string | number) {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  return getPlayableFormats();
}

afterEach(() => jest.restoreAllMocks());

it("plays Ogg but neither ALAC nor AIFF on Android", () => {
  expect(getFormatsOn("android", 34)).toEqual([
    "mp3",
    "m4a",
    "aac",
    "wav",
    "flac",
    "ogg",
    "opus",
  ]);
});

it.each(["16.4", "17.7.2", "18.3.1"])(
  "plays ALAC and AIFF but no Ogg on iOS %s",
  (version) => {
    expect(getFormatsOn("ios", version)).toEqual([
      "mp3",
      "m4a",
      "aac",
      "wav",
      "flac",
      "alac",
      "aiff",
    ]);
  },
);

it.each(["18.4", "18.10", "26.0"])("plays Ogg on iOS %s", (version) => {
  expect(getFormatsOn("ios", version)).toEqual(
    expect.arrayContaining(["ogg", "opus"]),
  );
});

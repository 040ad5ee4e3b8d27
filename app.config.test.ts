import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

import { DARK_COLORS, LIGHT_COLORS } from "@/lib/theme";

type XmlElement = { $: Record<string, string>; _?: string };

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      cwd: __dirname,
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ),
);
const { ios, android } = config._internal.modResults;

describe("Info.plist", () => {
  const { infoPlist } = ios;

  it("allows audio, and nothing else, in the background", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  it("asks only for the local network, which release builds strip", () => {
    expect(
      Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ).toEqual(["NSLocalNetworkUsageDescription"]);
  });

  it("lists all four orientations for phones and for tablets", () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
  });

  it("follows the system's light or dark appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });
});

describe("the Android manifest", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function listPermissions({ isRemoved }: { isRemoved: boolean }) {
    return (manifest["uses-permission"] as XmlElement[])
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  }

  it("requests only the permissions that the app uses", () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "VIBRATE",
    ]);
  });

  it("removes the microphone and storage permissions of libraries", () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        "RECORD_AUDIO",
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
      ]),
    );
  });

  it("declares one service, for media playback", () => {
    expect(application.service).toMatchObject([
      { $: { "android:foregroundServiceType": "mediaPlayback" } },
    ]);
  });

  it("does not fix the orientation", () => {
    expect(application.activity[0].$["android:screenOrientation"]).toBe(
      "unspecified",
    );
  });
});

it("uses the colors of the theme on the splash screen and in native controls", () => {
  const findColor = (colors: typeof android.colors, name: string) =>
    colors.resources.color.find(({ $ }: XmlElement) => $.name === name)._;

  expect([
    findColor(android.colors, "splashscreen_background"),
    findColor(android.colorsNight, "splashscreen_background"),
    findColor(android.colors, "colorPrimary"),
  ]).toEqual([
    LIGHT_COLORS.background,
    DARK_COLORS.background,
    LIGHT_COLORS.primary,
  ]);
});

it("refers only to images that exist", () => {
  const imagePaths = JSON.stringify(config).match(
    /assets\/images\/[\w-]+\.png/g,
  )!;

  expect(
    imagePaths.filter((path) => !existsSync(`${__dirname}/${path}`)),
  ).toEqual([]);
});

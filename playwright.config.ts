import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/chromium";

const EXPORTED_PREVIEW_URL = "http://127.0.0.1:8090";

/** Set it to test a running `npm run dev` instead of a new export. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: runningPreviewUrl ?? EXPORTED_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    // It measures real time, which a stall of the machine can spoil once.
    { name: "audio", testDir: "test/audio", retries: 2 },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      fullyParallel: true,
      // No transition has to end before a capture.
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command:
          "npm run build:preview && serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:8090",
        url: EXPORTED_PREVIEW_URL,
        env: {
          EXPO_OFFLINE: "1",
          EXPO_NO_TELEMETRY: "1",
          NO_UPDATE_CHECK: "1",
        },
        timeout: 900_000,
      },
});

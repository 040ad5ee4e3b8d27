import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Launches the installed Chromium: `CHROMIUM_PATH`, or the one on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const searchDirectories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      searchDirectories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      "Chromium is not on PATH. Install it or set CHROMIUM_PATH.",
    );
  }
  return { executablePath, args: ["--disable-quic"] };
}

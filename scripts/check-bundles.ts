/** Exports the phone bundles and fails if they hold development code. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { z } from "zod";

import { findBundleFaults } from "@/scripts/bundle-faults";

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const PLATFORMS = ["ios", "android"];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(outputDirectory: string): void {
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: "inherit" },
  );
}

function readSourcePaths(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

function checkBundles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "final-six-"));
  try {
    exportBundles(outputDirectory);
    for (const platform of PLATFORMS) {
      const sourcePaths = readSourcePaths(outputDirectory, platform);
      const faults = findBundleFaults(sourcePaths);
      faults.forEach((fault) => console.error(`${platform}: ${fault}`));
      console.log(
        `${platform}: ${sourcePaths.length} sources, ${faults.length} faults`,
      );
      if (faults.length > 0) {
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkBundles();

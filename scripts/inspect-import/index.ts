/** Prints what the app makes of each file in a directory tree, as JSON lines. */
import path from "node:path";

import { inspectDirectory } from "@/scripts/inspect-import/inspect-directory";
import { createFfmpegDecoder } from "@/scripts/node-services/audio-decoder";

const USAGE = "Usage: npm run --silent inspect-import -- DIRECTORY";

async function runCommand([
  directory,
  ...extraArguments
]: string[]): Promise<void> {
  if (!directory || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  // npm runs a script in the project's root, and names the caller's directory here.
  const directoryPath = path.resolve(process.env.INIT_CWD ?? "", directory);
  for (const description of await inspectDirectory(
    directoryPath,
    createFfmpegDecoder(),
  )) {
    console.log(JSON.stringify(description));
  }
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

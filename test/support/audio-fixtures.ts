import { readFileSync } from "node:fs";
import path from "node:path";

const AUDIO_FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/audio");

/** Reads a file that scripts/generate-audio-fixtures.ts has written. */
export function readAudioFixture(fileName: string) {
  return readFileSync(path.join(AUDIO_FIXTURE_DIRECTORY, fileName));
}

/** Returns a copy of `bytes` in which the first `text` reads `replacement`. */
export function replaceBytes(bytes: Buffer, text: string, replacement: string) {
  const copy = Buffer.from(bytes);
  copy.write(replacement, bytes.indexOf(text, 0, "latin1"), "latin1");
  return copy;
}

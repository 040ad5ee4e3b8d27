import { spawnSync } from "node:child_process";
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { inspectDirectory } from "@/scripts/inspect-import/inspect-directory";
import { readAudioFixture } from "@/test/support/audio-fixtures";

const PROJECT_ROOT = path.join(__dirname, "../..");

/** Decodes every file to a 1 kHz tone at -20 dBFS, so the tests need no ffmpeg. */
const toneDecoder = {
  decodeAudio: async (_uri: string, sampleRate: number) => ({
    sampleRate,
    channels: [
      Float32Array.from(
        { length: 2 * sampleRate },
        (_, index) => 0.1 * Math.sin((2 * Math.PI * 1000 * index) / sampleRate),
      ),
    ],
  }),
};

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "inspect-import-"));
});

afterEach(() => rmSync(directory, { recursive: true }));

function addFixture(relativePath: string, fixtureName: string) {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, readAudioFixture(fixtureName));
}

function runCommand(commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", "scripts/inspect-import/index.ts", ...commandArguments],
    { cwd: PROJECT_ROOT, encoding: "utf8", env: { PATH: "" } },
  );
}

it("describes an imported file with its analysis", async () => {
  addFixture("Standard/first.mp3", "waltz.mp3");

  expect(await inspectDirectory(directory, toneDecoder)).toEqual([
    {
      relativePath: "Standard/first.mp3",
      importStatus: "imported",
      rejectionReason: null,
      title: "Harbor Lights",
      artist: "Tone Orchestra",
      album: "Evening Ballroom",
      genre: "Waltz",
      durationSec: expect.closeTo(16, 0),
      danceId: "standard-waltz",
      danceName: "Waltz",
      bpm: 87,
      bpmSource: "tag",
      rating: 0,
      measuredLoudnessDb: expect.closeTo(-20, 0),
    },
  ]);
});

it("marks the second copy of a file as a duplicate", async () => {
  addFixture("a.mp3", "waltz.mp3");
  addFixture("b.mp3", "waltz.mp3");

  expect(await inspectDirectory(directory, toneDecoder)).toMatchObject([
    { relativePath: "a.mp3", importStatus: "imported" },
    { relativePath: "b.mp3", importStatus: "duplicate" },
  ]);
});

it("gives the cause of a rejection", async () => {
  addFixture("a.wma", "untagged.wma");

  expect(await inspectDirectory(directory, toneDecoder)).toMatchObject([
    {
      importStatus: "rejected",
      rejectionReason: expect.stringContaining("can't play this format"),
      title: null,
    },
  ]);
});

it("changes no file", async () => {
  addFixture("a.flac", "rumba.flac");

  await inspectDirectory(directory, toneDecoder);

  expect(readdirSync(directory)).toEqual(["a.flac"]);
  expect(readFileSync(path.join(directory, "a.flac"))).toEqual(
    readAudioFixture("rumba.flac"),
  );
});

it("lists a directory that a symbolic link also leads to", async () => {
  addFixture("Waltz/a.mp3", "waltz.mp3");
  symlinkSync(path.join(directory, "Waltz"), path.join(directory, "Link"));

  expect(await inspectDirectory(directory, toneDecoder)).toMatchObject([
    { relativePath: "Link/a.mp3" },
    { relativePath: "Waltz/a.mp3" },
  ]);
});

it("does not follow a cycle of symbolic links", async () => {
  addFixture("a.mp3", "waltz.mp3");
  symlinkSync(directory, path.join(directory, "link"));

  expect(await inspectDirectory(directory, toneDecoder)).toHaveLength(1);
});

it("refuses a path that is not a directory", async () => {
  await expect(
    inspectDirectory(path.join(directory, "absent"), toneDecoder),
  ).rejects.toThrow("is not a directory");
});

it("prints its usage when the directory is not given", () => {
  expect(runCommand([])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Usage:"),
  });
});

it("says that ffmpeg is absent", () => {
  expect(runCommand([directory])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("ffmpeg was not found"),
  });
});

import * as fc from "fast-check";

import { createTagReader } from "@/lib/library/import/tag-reader";
import { FakeFileStore } from "@/test/fakes/fake-file-store";
import { readAudioFixture, replaceBytes } from "@/test/support/audio-fixtures";

async function readTags(bytes: Uint8Array) {
  const fileStore = new FakeFileStore();
  await fileStore.writeBytes("file", bytes);
  return createTagReader(fileStore).readTags("file");
}

function expectFailure(bytes: Uint8Array, cause: string) {
  return expect(readTags(bytes)).resolves.toEqual({ isReadable: false, cause });
}

/** Returns an MP3 file whose ID3v2.3 tag holds one short frame. */
function createMp3WithFrame(frameId: string, payload: Buffer) {
  return Buffer.concat([
    Buffer.from("ID3"),
    Buffer.from([3, 0, 0, 0, 0, 0, payload.length + 10]),
    Buffer.from(frameId),
    Buffer.from([0, 0, 0, payload.length, 0, 0]),
    payload,
    readAudioFixture("untagged.mp3"),
  ]);
}

describe("tags", () => {
  it("reads an MP3 file", async () => {
    expect(await readTags(readAudioFixture("waltz.mp3"))).toEqual({
      isReadable: true,
      tags: {
        format: "mp3",
        durationSec: expect.closeTo(16, 0),
        title: "Harbor Lights",
        artist: "Tone Orchestra",
        album: "Evening Ballroom",
        genre: "Waltz",
        rating: 0,
        taggedTempo: 29,
      },
    });
  });

  it("reads an M4A file", async () => {
    expect(await readTags(readAudioFixture("tango.m4a"))).toMatchObject({
      tags: { format: "m4a", title: "Red Carnation", taggedTempo: 128 },
    });
  });

  it("reads a FLAC file", async () => {
    expect(await readTags(readAudioFixture("rumba.flac"))).toMatchObject({
      tags: { format: "flac", album: "Latin Nights", durationSec: 16 },
    });
  });

  it("keeps other scripts and a slash in a name", async () => {
    expect(await readTags(readAudioFixture("unicode.mp3"))).toMatchObject({
      tags: { title: "Träume 舞曲", artist: "Up/Down" },
    });
  });

  it("keeps the decimals of a BPM tag with a decimal comma", async () => {
    expect(await readTags(readAudioFixture("unicode.mp3"))).toMatchObject({
      tags: { taggedTempo: 29.5 },
    });
  });

  it("reads a BPM tag of 0 as absent", async () => {
    const bytes = createMp3WithFrame("TBPM", Buffer.from([0, 0x30]));
    expect(await readTags(bytes)).toMatchObject({
      tags: { taggedTempo: null },
    });
  });

  it.each([
    [0, 0],
    [1, 1],
    [64, 2],
    [128, 3],
    [196, 4],
    [255, 5],
  ])("reads the ID3 rating %i as %i stars", async (value, rating) => {
    const payload = Buffer.from([...Buffer.from("player"), 0, value]);
    expect(await readTags(createMp3WithFrame("POPM", payload))).toMatchObject({
      tags: { rating },
    });
  });

  it.each([
    ["00", 0],
    ["20", 1],
    ["80", 4],
    ["03", 3],
  ])("reads the FLAC rating %s as %i stars", async (value, rating) => {
    const flac = readAudioFixture("rumba.flac");
    const bytes = replaceBytes(flac, "RATING=80", `RATING=${value}`);
    expect(await readTags(bytes)).toMatchObject({ tags: { rating } });
  });
});

describe("formats", () => {
  it.each([
    ["untagged.mp3", "mp3"],
    ["untagged.wav", "wav"],
    ["untagged.aiff", "aiff"],
    ["untagged.aac", "aac"],
    ["untagged.ogg", "ogg"],
    ["untagged.opus", "opus"],
    ["lossless.m4a", "alac"],
  ])("identifies %s as %s", async (fileName, format) => {
    expect(await readTags(readAudioFixture(fileName))).toMatchObject({
      tags: { format, title: "" },
    });
  });

  it("reads an MP3 file that starts with padding", async () => {
    const bytes = [Buffer.alloc(700), readAudioFixture("untagged.mp3")];
    expect(await readTags(Buffer.concat(bytes))).toMatchObject({
      tags: { format: "mp3" },
    });
  });
});

it("reads the remaining duration of a truncated MP3 file", async () => {
  const bytes = readAudioFixture("waltz.mp3");
  expect(await readTags(bytes.subarray(0, bytes.length / 2))).toMatchObject({
    tags: { durationSec: expect.closeTo(8, 0) },
  });
});

describe("failures", () => {
  it("rejects random bytes after a valid tag as corrupt", () =>
    fc.assert(
      fc.asyncProperty(
        fc.uint8Array({ minLength: 8000, maxLength: 9000 }),
        (body) => {
          const mp3 = readAudioFixture("waltz.mp3");
          const tag = mp3.subarray(0, mp3.indexOf(0xff));
          return expectFailure(Buffer.concat([tag, body]), "corrupt");
        },
      ),
      { seed: 1, numRuns: 30 },
    ));

  it("rejects WMA as unsupported", () =>
    expectFailure(readAudioFixture("untagged.wma"), "unsupportedFormat"));

  it("rejects FairPlay audio as protected", () =>
    expectFailure(
      replaceBytes(readAudioFixture("tango.m4a"), "mp4a", "drms"),
      "protected",
    ));

  it("rejects a video as not audio", () =>
    expectFailure(readAudioFixture("video.mp4"), "notAudio"));

  it("rejects text as not audio", () =>
    expectFailure(Buffer.from("<html>404 Not Found</html>"), "notAudio"));

  it("rejects an image as not audio", () =>
    expectFailure(Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16]), "notAudio"));

  it.each(["waltz.mp3", "tango.m4a", "rumba.flac", "untagged.wav"])(
    "rejects the first 40 bytes of %s as corrupt",
    (fileName) =>
      expectFailure(readAudioFixture(fileName).subarray(0, 40), "corrupt"),
  );
});

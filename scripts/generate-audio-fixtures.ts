/**
 * Writes test/fixtures/audio with ffmpeg.
 * Usage: npx tsx scripts/generate-audio-fixtures.ts
 */
import { execFileSync } from "node:child_process";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "../test/fixtures/audio");

type Fixture = {
  fileName: string;
  /** ffmpeg's output options. */
  options?: string;
  tags?: Record<string, string>;
};

type DanceFixture = Fixture & { frequencyHz: number; bpm: number };

const DANCE_DURATION_SEC = 16;
const FORMAT_DURATION_SEC = 0.5;

/** Audible tones that pulse at the tempo of the dance in their tags. */
const DANCE_FIXTURES: DanceFixture[] = [
  {
    fileName: "waltz.mp3",
    frequencyHz: 440,
    bpm: 87,
    options: "-ar 22050 -b:a 24k -id3v2_version 3",
    tags: {
      title: "Harbor Lights",
      artist: "Tone Orchestra",
      album: "Evening Ballroom",
      genre: "Waltz",
      TBPM: "29",
    },
  },
  {
    fileName: "tango.m4a",
    frequencyHz: 550,
    bpm: 128,
    options: "-ar 22050 -b:a 24k -movflags faststart",
    tags: {
      title: "Red Carnation",
      artist: "Tone Orchestra",
      album: "Evening Ballroom",
      genre: "Tango",
      tmpo: "128",
    },
  },
  {
    fileName: "rumba.flac",
    frequencyHz: 660,
    bpm: 100,
    options: "-ar 8000 -sample_fmt s16",
    tags: {
      title: "Slow Tide",
      artist: "Sine Quartet",
      album: "Latin Nights",
      genre: "Rumba",
      RATING: "80",
    },
  },
];

const FORMAT_FIXTURES: Fixture[] = [
  { fileName: "untagged.mp3", options: "-id3v2_version 0 -write_xing 0" },
  { fileName: "untagged.wav" },
  { fileName: "untagged.aiff" },
  { fileName: "untagged.aac" },
  { fileName: "untagged.ogg" },
  { fileName: "untagged.opus" },
  { fileName: "untagged.wma", options: "-b:a 32k" },
  { fileName: "lossless.m4a", options: "-c:a alac" },
  {
    fileName: "video.mp4",
    options: `-f lavfi -i color=size=16x16:duration=${FORMAT_DURATION_SEC} -c:v mpeg4`,
  },
  {
    fileName: "unicode.mp3",
    options: "-id3v2_version 3",
    tags: { title: "Träume 舞曲", artist: "Up/Down", TBPM: "29,5" },
  },
];

function writeFixture(
  { fileName, options, tags = {} }: Fixture,
  source: string,
): void {
  execFileSync("ffmpeg", [
    ...["-v", "error", "-y", "-f", "lavfi", "-i", source],
    ...(options?.split(" ") ?? []),
    ...Object.entries(tags).flatMap((tag) => ["-metadata", tag.join("=")]),
    ...["-bitexact", path.join(OUTPUT_DIRECTORY, fileName)],
  ]);
}

for (const fixture of DANCE_FIXTURES) {
  const envelope = `(0.1+0.4*exp(-8*mod(t,60/${fixture.bpm})))`;
  const tone = `sin(2*PI*${fixture.frequencyHz}*t)`;
  writeFixture(
    fixture,
    `aevalsrc='${envelope}*${tone}':duration=${DANCE_DURATION_SEC}`,
  );
}
for (const fixture of FORMAT_FIXTURES) {
  writeFixture(
    fixture,
    `sine=sample_rate=8000:duration=${FORMAT_DURATION_SEC}`,
  );
}

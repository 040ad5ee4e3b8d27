/** Encodes 16-bit mono WAV files with an ID3v2.4 tag. */
import { SAMPLE_RATE } from "@/dev/sample-library/instruments";

type Bytes = Uint8Array<ArrayBuffer>;

export type WavTags = {
  title: string;
  artist: string;
  album: string;
  genre: string;
  /** Whole stars, 0 for no rating. */
  rating: number;
  bpm: number | null;
};

const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;
const ID3_VERSION_AND_FLAGS = [4, 0, 0];
const ID3_UTF8_ENCODING = 3;

/** The byte of a POPM frame for each number of stars. */
const POPM_RATINGS = [0, 1, 64, 128, 196, 255];

function encodeText(text: string): number[] {
  return Array.from(new TextEncoder().encode(text));
}

function encodeLittleEndian(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >> (8 * index)) & 0xff,
  );
}

function encodeSyncsafeInteger(value: number): number[] {
  return [21, 14, 7, 0].map((shift) => (value >> shift) & 0x7f);
}

function encodeFrame(id: string, body: number[]): number[] {
  const flags = [0, 0];
  const size = encodeSyncsafeInteger(body.length);
  return [...encodeText(id), ...size, ...flags, ...body];
}

function encodeId3Tag(tags: WavTags): number[] {
  const textFrames = Object.entries({
    TIT2: tags.title,
    TPE1: tags.artist,
    TALB: tags.album,
    TCON: tags.genre,
    TBPM: String(tags.bpm ?? ""),
  })
    .filter(([, text]) => text !== "")
    .flatMap(([id, text]) =>
      encodeFrame(id, [ID3_UTF8_ENCODING, ...encodeText(text)]),
    );
  const frames = [
    ...textFrames,
    // An empty rater's address, then the rating.
    ...encodeFrame("POPM", [0, POPM_RATINGS[tags.rating] ?? 0]),
  ];
  return [
    ...encodeText("ID3"),
    ...ID3_VERSION_AND_FLAGS,
    ...encodeSyncsafeInteger(frames.length),
    ...frames,
  ];
}

function encodeChunkHeader(id: string, sizeBytes: number): number[] {
  return [...encodeText(id), ...encodeLittleEndian(sizeBytes, 4)];
}

function encodeChunk(id: string, body: number[]): number[] {
  const padding = body.length % 2 === 0 ? [] : [0];
  return [...encodeChunkHeader(id, body.length), ...body, ...padding];
}

/** Joins `segments` of samples into one file. */
export function encodeWavFile(segments: Int16Array[], tags: WavTags): Bytes {
  const dataSize = segments.reduce((sum, part) => sum + part.byteLength, 0);
  const chunks = [
    ...encodeText("WAVE"),
    ...encodeChunk("fmt ", [
      ...encodeLittleEndian(PCM_FORMAT, 2),
      ...encodeLittleEndian(1, 2),
      ...encodeLittleEndian(SAMPLE_RATE, 4),
      ...encodeLittleEndian(SAMPLE_RATE * BYTES_PER_SAMPLE, 4),
      ...encodeLittleEndian(BYTES_PER_SAMPLE, 2),
      ...encodeLittleEndian(BYTES_PER_SAMPLE * 8, 2),
    ]),
    ...encodeChunk("id3 ", encodeId3Tag(tags)),
    ...encodeChunkHeader("data", dataSize),
  ];
  const header = [
    ...encodeChunkHeader("RIFF", chunks.length + dataSize),
    ...chunks,
  ];
  const bytes = new Uint8Array(header.length + dataSize);
  bytes.set(header);
  const samples = new Int16Array(bytes.buffer, header.length);
  let offset = 0;
  for (const segment of segments) {
    samples.set(segment, offset);
    offset += segment.length;
  }
  return bytes;
}

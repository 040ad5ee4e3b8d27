import {
  CouldNotDetermineFileTypeError,
  parseFromTokenizer,
  UnsupportedFileTypeError,
  type IAudioMetadata,
  type IFormat,
  type IOptions,
} from "music-metadata";

import { createFileTokenizer } from "@/lib/library/import/file-tokenizer";
import { readTagValues } from "@/lib/library/import/tag-values";
import type {
  AudioFormat,
  FileStore,
  RandomAccessFile,
  TagReader,
  TagReadFailure,
  TagReadResult,
} from "@/lib/services";

const PARSE_OPTIONS: IOptions = {
  duration: true,
  estimateDuration: true,
  skipCovers: true,
  // Keeps "AC/DC" whole.
  id3v23Separator: "",
};

/** Each pattern matches music-metadata's "<container>|<codec>". */
const FORMAT_PATTERNS: [RegExp, AudioFormat][] = [
  [/^MPEG\|.*Layer 3$/, "mp3"],
  [/^ADTS/, "aac"],
  [/^FLAC\|/, "flac"],
  [/^WAVE\|(PCM|IEEE_FLOAT)$/, "wav"],
  [/^AIFF/, "aiff"],
  [/^Ogg\|Vorbis/, "ogg"],
  [/^Ogg\|Opus/, "opus"],
  [/^(?!CAF|EBML).*\|ALAC$/, "alac"],
  [/\|MPEG-4\/AAC$/, "m4a"],
];

/** MP4 sample entries of FairPlay, Audible and Common Encryption. */
const PROTECTED_CODEC_IDS = ["drms", "aavd", "enca"];

const MPEG_STREAM_PATTERN = /^(MPEG|ADTS)/;
/** Random bytes contain a few valid frame headers, but never this many in a row. */
const MIN_MPEG_STREAM_DURATION_SEC = 0.5;

function isProtected({ trackInfo }: IFormat): boolean {
  return trackInfo.some(({ codecId = "" }) =>
    PROTECTED_CODEC_IDS.includes(codecId),
  );
}

function identifyFormat({ container, codec }: IFormat): AudioFormat | null {
  const description = `${container}|${codec}`;
  return (
    FORMAT_PATTERNS.find(([pattern]) => pattern.test(description))?.[1] ?? null
  );
}

function createFailure(cause: TagReadFailure): TagReadResult {
  return { isReadable: false, cause };
}

/** Returns `null` when the file holds no playable stream. */
function measureDurationSec(
  { container = "", duration = 0, bitrate }: IFormat,
  sizeBytes: number,
): number | null {
  if (!Number.isFinite(duration) || duration <= 0 || bitrate === 0) {
    return null;
  }
  if (!MPEG_STREAM_PATTERN.test(container)) {
    return duration;
  }
  // The header of a truncated stream still states the full duration.
  const durationSec = bitrate
    ? Math.min(duration, (sizeBytes * 8) / bitrate)
    : duration;
  return durationSec < MIN_MPEG_STREAM_DURATION_SEC ? null : durationSec;
}

function convertMetadata(
  metadata: IAudioMetadata,
  sizeBytes: number,
): TagReadResult {
  const format = identifyFormat(metadata.format);
  const durationSec = measureDurationSec(metadata.format, sizeBytes);
  if (isProtected(metadata.format)) {
    return createFailure("protected");
  }
  if (metadata.format.hasVideo) {
    return createFailure("notAudio");
  }
  if (durationSec === null) {
    return createFailure("corrupt");
  }
  if (format === null) {
    return createFailure("unsupportedFormat");
  }
  return {
    isReadable: true,
    tags: { format, durationSec, ...readTagValues(metadata) },
  };
}

async function parseTags(file: RandomAccessFile): Promise<TagReadResult> {
  try {
    const tokenizer = await createFileTokenizer(file);
    const metadata = await parseFromTokenizer(tokenizer, PARSE_OPTIONS);
    return convertMetadata(metadata, file.sizeBytes);
  } catch (error) {
    const isUnknownType =
      error instanceof CouldNotDetermineFileTypeError ||
      error instanceof UnsupportedFileTypeError;
    return createFailure(isUnknownType ? "notAudio" : "corrupt");
  }
}

/** Creates a reader that judges a file by its content and never by its name. */
export function createTagReader(
  fileStore: Pick<FileStore, "openFile">,
): TagReader {
  return {
    async readTags(path) {
      const file = await fileStore.openFile(path);
      try {
        return await parseTags(file);
      } finally {
        await file.close();
      }
    },
  };
}

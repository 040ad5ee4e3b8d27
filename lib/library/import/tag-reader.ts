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

function convertMetadata(metadata: IAudioMetadata): TagReadResult {
  const { hasVideo, codec, duration: durationSec = 0 } = metadata.format;
  const format = identifyFormat(metadata.format);
  if (isProtected(metadata.format)) {
    return createFailure("protected");
  }
  if (hasVideo) {
    return createFailure("notAudio");
  }
  if (format === null && codec !== undefined) {
    return createFailure("unsupportedFormat");
  }
  if (format === null || !Number.isFinite(durationSec) || durationSec <= 0) {
    return createFailure("corrupt");
  }
  return {
    isReadable: true,
    tags: { format, durationSec, ...readTagValues(metadata) },
  };
}

async function parseTags(file: RandomAccessFile): Promise<TagReadResult> {
  try {
    return convertMetadata(
      await parseFromTokenizer(createFileTokenizer(file), PARSE_OPTIONS),
    );
  } catch (error) {
    const isUnknownType =
      error instanceof CouldNotDetermineFileTypeError ||
      error instanceof UnsupportedFileTypeError;
    return createFailure(isUnknownType ? "notAudio" : "corrupt");
  }
}

/** Creates a reader that judges a file by its content and never by its name. */
export function createTagReader(fileStore: FileStore): TagReader {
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

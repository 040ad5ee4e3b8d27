import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  ReadAheadTokenizer,
  type IRandomAccessFileInfo,
  type IRandomAccessTokenizer,
} from "strtok3";

import type { RandomAccessFile } from "@/lib/services";

/** An MP4 file starts with a four-byte length, whose leading zeros are no padding. */
const MIN_PADDING_BYTES = 4;
const MAX_PADDING_BYTES = 8192;

type ReadRange = { position: number; length: number; mayBeLess?: boolean };

class FileTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  private readonly file: RandomAccessFile;

  constructor(file: RandomAccessFile) {
    super();
    this.file = file;
    this.fileInfo = { size: file.sizeBytes };
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: ReadRange,
  ): Promise<number> {
    const availableLength = Math.min(length, this.file.sizeBytes - position);
    const bytes =
      availableLength > 0
        ? await this.file.readBytes(position, availableLength)
        : new Uint8Array(0);
    if (bytes.length < length && !mayBeLess) {
      throw new EndOfStreamError();
    }
    target.set(bytes);
    return bytes.length;
  }
}

/**
 * Lets music-metadata read the parts of `file` that it needs, in blocks. It
 * starts after the zero padding with which some MP3 encoders begin a file.
 */
export async function createFileTokenizer(
  file: RandomAccessFile,
): Promise<IRandomAccessTokenizer> {
  const tokenizer = new ReadAheadTokenizer(new FileTokenizer(file));
  const head = new Uint8Array(MAX_PADDING_BYTES);
  await tokenizer.peekBuffer(head, { mayBeLess: true });
  const paddingLength = head.findIndex((byte) => byte !== 0);
  if (paddingLength >= MIN_PADDING_BYTES) {
    tokenizer.setPosition(paddingLength);
  }
  return tokenizer;
}

import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  ReadAheadTokenizer,
  type IRandomAccessFileInfo,
  type IRandomAccessTokenizer,
} from "strtok3";

import type { RandomAccessFile } from "@/lib/services";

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

/** Lets music-metadata read the parts of `file` that it needs, in blocks. */
export function createFileTokenizer(
  file: RandomAccessFile,
): IRandomAccessTokenizer {
  return new ReadAheadTokenizer(new FileTokenizer(file));
}

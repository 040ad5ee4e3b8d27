import { Directory, FileMode, Paths, type File } from "expo-file-system";

import {
  deleteIfExists,
  getDocumentFile,
  prepareDocumentFile,
} from "@/lib/device/document-files";
import type { FileStore } from "@/lib/services";

/** `size` and `md5` do not throw for an absent file, so check first. */
function getExistingFile(path: string): File {
  const file = getDocumentFile(path);
  if (!file.exists) {
    throw new Error(`No file at path "${path}".`);
  }
  return file;
}

export const deviceFileStore: FileStore = {
  resolveUri: async (path) => getDocumentFile(path).uri,
  hasFile: async (path) => getDocumentFile(path).exists,
  getFileSize: async (path) => getExistingFile(path).size,
  async computeDigest(path) {
    const { size, md5 } = getExistingFile(path);
    if (md5 === null) {
      throw new Error(`Cannot read the file at path "${path}".`);
    }
    return { sizeBytes: size, md5 };
  },
  async openFile(path) {
    const file = getExistingFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      async readBytes(position, length) {
        handle.offset = position;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },
  readText: async (path) => getExistingFile(path).text(),
  writeText: async (path, text) => prepareDocumentFile(path).write(text),
  // The source is checked first, because `overwrite` deletes the target at once.
  moveFile: async (sourcePath, targetPath) =>
    getExistingFile(sourcePath).move(prepareDocumentFile(targetPath), {
      overwrite: true,
    }),
  deleteFile: async (path) => deleteIfExists(getDocumentFile(path)),
  deleteDirectory: async (path) =>
    deleteIfExists(new Directory(Paths.document, path)),
  getAvailableBytes: async () => Paths.availableDiskSpace,
};

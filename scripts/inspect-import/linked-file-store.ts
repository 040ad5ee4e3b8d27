import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { open, stat } from "node:fs/promises";
import { pathToFileURL } from "node:url";

import type { FileStore } from "@/lib/services";

export type LinkedFileStore = Omit<
  FileStore,
  "readText" | "writeText" | "deleteDirectory"
> & {
  /** Makes `path` read as the file at `originalPath`. */
  linkFile(path: string, originalPath: string): void;
};

/**
 * Creates a store whose files are references to the originals. A copy, move or
 * deletion changes only the reference, so nothing on disk is ever written.
 */
export function createLinkedFileStore(): LinkedFileStore {
  const originalPaths = new Map<string, string>();

  function getOriginalPath(path: string): string {
    const originalPath = originalPaths.get(path);
    if (originalPath === undefined) {
      throw new Error(`No file is linked at path "${path}".`);
    }
    return originalPath;
  }

  return {
    linkFile(path, originalPath) {
      originalPaths.set(path, originalPath);
    },
    resolveUri: async (path) => pathToFileURL(getOriginalPath(path)).href,
    hasFile: async (path) => originalPaths.has(path),
    getFileSize: async (path) => (await stat(getOriginalPath(path))).size,
    getAvailableBytes: async () => Infinity,
    async computeDigest(path) {
      const hash = createHash("md5");
      const stream = createReadStream(getOriginalPath(path));
      for await (const chunk of stream) {
        hash.update(chunk);
      }
      return { sizeBytes: stream.bytesRead, md5: hash.digest("hex") };
    },
    async openFile(path) {
      const handle = await open(getOriginalPath(path), "r");
      return {
        sizeBytes: (await handle.stat()).size,
        async readBytes(position, length) {
          const bytes = new Uint8Array(length);
          const { bytesRead } = await handle.read(bytes, 0, length, position);
          return bytes.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async moveFile(sourcePath, targetPath) {
      originalPaths.set(targetPath, getOriginalPath(sourcePath));
      originalPaths.delete(sourcePath);
    },
    async deleteFile(path) {
      originalPaths.delete(path);
    },
  };
}

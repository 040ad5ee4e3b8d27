import { readdir, realpath, stat } from "node:fs/promises";
import path from "node:path";

import type { SourceDirectory, SourceEntry } from "@/lib/services";
import type { LinkedFileStore } from "@/scripts/inspect-import/linked-file-store";

/** Presents a directory on disk the way the phone's picker does. */
export function createSourceDirectory(
  fileStore: LinkedFileStore,
  directoryPath: string,
  ancestorRealPaths: string[] = [],
): SourceDirectory {
  return {
    kind: "directory",
    name: path.basename(directoryPath),
    async listEntries() {
      const realPath = await realpath(directoryPath);
      // A symbolic link to an ancestor would form a cycle.
      if (ancestorRealPaths.includes(realPath)) {
        return [];
      }
      const names = await readdir(directoryPath);
      return Promise.all(
        names.map((name) =>
          createEntry(fileStore, path.join(directoryPath, name), [
            ...ancestorRealPaths,
            realPath,
          ]),
        ),
      );
    },
  };
}

async function createEntry(
  fileStore: LinkedFileStore,
  entryPath: string,
  ancestorRealPaths: string[],
): Promise<SourceEntry> {
  // A broken link has no stats. The import reports it as unreadable.
  const stats = await stat(entryPath).catch(() => null);
  if (stats?.isDirectory()) {
    return createSourceDirectory(fileStore, entryPath, ancestorRealPaths);
  }
  return {
    kind: "file",
    name: path.basename(entryPath),
    sizeBytes: stats?.size ?? null,
    async copyTo(targetPath) {
      if (!stats?.isFile()) {
        throw new Error(`"${entryPath}" is not a regular file.`);
      }
      fileStore.linkFile(targetPath, entryPath);
    },
  };
}

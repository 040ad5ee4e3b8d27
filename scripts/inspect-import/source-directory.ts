import { readdir, realpath, stat } from "node:fs/promises";
import path from "node:path";

import type { SourceDirectory, SourceEntry } from "@/lib/services";
import type { LinkedFileStore } from "@/scripts/inspect-import/linked-file-store";

/** Presents a directory on disk the way the phone's picker does. */
export function createSourceDirectory(
  fileStore: LinkedFileStore,
  rootPath: string,
): SourceDirectory {
  const visitedRealPaths = new Set<string>();

  function createDirectory(directoryPath: string): SourceDirectory {
    return {
      kind: "directory",
      name: path.basename(directoryPath),
      async listEntries() {
        const realPath = await realpath(directoryPath);
        // A symbolic link can lead back to a directory that was listed before.
        if (visitedRealPaths.has(realPath)) {
          return [];
        }
        visitedRealPaths.add(realPath);
        const names = await readdir(directoryPath);
        return Promise.all(
          names.map((name) => createEntry(path.join(directoryPath, name))),
        );
      },
    };
  }

  async function createEntry(entryPath: string): Promise<SourceEntry> {
    // A broken link has no stats. The import reports it as unreadable.
    const stats = await stat(entryPath).catch(() => null);
    if (stats?.isDirectory()) {
      return createDirectory(entryPath);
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

  return createDirectory(rootPath);
}

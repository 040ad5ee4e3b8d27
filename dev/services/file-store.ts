import { md5 } from "@noble/hashes/legacy";
import { bytesToHex } from "@noble/hashes/utils";

import type { BlobStore } from "@/dev/services/blob-store";
import type { FileStore } from "@/lib/services";

async function readAllBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserFileStore(blobStore: BlobStore): FileStore {
  const { findBlob, readBlob, writeBlob, deleteBlob } = blobStore;
  return {
    // As on a phone, the URI of an absent file resolves and then fails to load.
    resolveUri: async (path) =>
      URL.createObjectURL((await findBlob(path)) ?? new Blob()),
    hasFile: async (path) => (await findBlob(path)) !== undefined,
    getFileSize: async (path) => (await readBlob(path)).size,
    async computeDigest(path) {
      const bytes = await readAllBytes(await readBlob(path));
      return { sizeBytes: bytes.length, md5: bytesToHex(md5(bytes)) };
    },
    async openFile(path) {
      const bytes = await readAllBytes(await readBlob(path));
      return {
        sizeBytes: bytes.length,
        readBytes: async (position, length) =>
          bytes.slice(position, position + length),
        close: async () => undefined,
      };
    },
    readText: async (path) => (await readBlob(path)).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async moveFile(sourcePath, targetPath) {
      await writeBlob(targetPath, await readBlob(sourcePath));
      await deleteBlob(sourcePath);
    },
    deleteFile: deleteBlob,
    deleteDirectory: (path) => blobStore.deleteByPrefix(`${path}/`),
    async getAvailableBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}

import { createHash } from "node:crypto";

import type { FileStore } from "@/lib/services";

/** An in-memory document directory. */
export class FakeFileStore implements FileStore {
  files = new Map<string, Uint8Array>();
  /** A write that would exceed this capacity fails like a full disk. */
  capacityBytes = 64_000_000_000;

  readBytes(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  async writeBytes(path: string, bytes: Uint8Array) {
    if (bytes.length > (await this.getAvailableBytes())) {
      throw new Error("ENOSPC: no space left on device");
    }
    this.files.set(path, bytes);
  }

  async resolveUri(path: string) {
    return `file:///documents/${path}`;
  }

  async hasFile(path: string) {
    return this.files.has(path);
  }

  async getFileSize(path: string) {
    return this.readBytes(path).length;
  }

  async computeDigest(path: string) {
    const bytes = this.readBytes(path);
    return {
      sizeBytes: bytes.length,
      md5: createHash("md5").update(bytes).digest("hex"),
    };
  }

  async openFile(path: string) {
    const bytes = this.readBytes(path);
    return {
      sizeBytes: bytes.length,
      readBytes: async (position: number, length: number) =>
        bytes.subarray(position, position + length),
      close: async () => undefined,
    };
  }

  async readText(path: string) {
    return Buffer.from(this.readBytes(path)).toString("utf8");
  }

  writeText(path: string, text: string) {
    return this.writeBytes(path, Buffer.from(text));
  }

  async moveFile(sourcePath: string, targetPath: string) {
    this.files.set(targetPath, this.readBytes(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async deleteDirectory(path: string) {
    for (const filePath of this.files.keys()) {
      if (filePath.startsWith(`${path}/`)) {
        this.files.delete(filePath);
      }
    }
  }

  async getAvailableBytes() {
    let usedBytes = 0;
    this.files.forEach((bytes) => (usedBytes += bytes.length));
    return this.capacityBytes - usedBytes;
  }
}

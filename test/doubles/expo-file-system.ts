/** A double of expo-file-system 57, after its Kotlin and Swift sources. */
import { createHash } from "node:crypto";

import { Platform } from "react-native";

type DiskEntry = {
  parentUri: string;
  displayName: string;
  /** `null` for a directory. */
  bytes: Buffer | null;
};

const CACHE_URI = "file:///app/cache";

function trimSlash(uri: string) {
  return uri.replace(/\/$/, "");
}

function getParentUri(uri: string) {
  return uri.slice(0, uri.lastIndexOf("/"));
}

function getBaseName(uri: string) {
  return decodeURIComponent(uri).split("/").pop()!;
}

function waitForIo() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

class FakeDisk {
  /** Keyed by URI, without a trailing slash. */
  entries = new Map<string, DiskEntry>();
  documentUri = "";
  openHandleCount = 0;
  /** What the user answers to the directory picker. `null` cancels it. */
  pickedDirectoryUri: string | null = null;

  reset() {
    this.entries.clear();
    this.documentUri = "file:///app/1/documents";
    this.openHandleCount = 0;
    this.pickedDirectoryUri = null;
    this.addEntry(this.documentUri, null);
    this.addEntry(CACHE_URI, null);
  }

  /** Adds a file, or a directory when `content` is `null`. */
  addEntry(
    uri: string,
    content: string | Buffer | null,
    { parentUri = getParentUri(uri), displayName = getBaseName(uri) } = {},
  ) {
    const bytes = content === null ? null : Buffer.from(content);
    this.entries.set(uri, { parentUri, displayName, bytes });
  }

  listChildren(uri: string) {
    return [...this.entries].filter(([, entry]) => entry.parentUri === uri);
  }

  deleteEntry(uri: string) {
    this.listChildren(uri).forEach(([childUri]) => this.deleteEntry(childUri));
    if (!this.entries.delete(uri)) {
      throw new Error("Unable to delete: path does not exist");
    }
  }

  /** What an app update does on iOS. */
  moveDocumentDirectory(newUri: string) {
    const moveUri = (uri: string) => uri.replace(this.documentUri, newUri);
    this.entries = new Map(
      [...this.entries].map(([uri, entry]) => [
        moveUri(uri),
        { ...entry, parentUri: moveUri(entry.parentUri) },
      ]),
    );
    this.documentUri = newUri;
  }
}

export const fakeDisk = new FakeDisk();

export const FileMode = { ReadOnly: "r", ReadWrite: "rw" };

class DiskPath {
  key: string;

  constructor(base: string | DiskPath, ...paths: string[]) {
    const baseUri = typeof base === "string" ? trimSlash(base) : base.key;
    this.key = [baseUri, ...paths.map(encodeURI)].join("/");
  }

  /** The end of the decoded URI, not the display name. */
  get name() {
    return getBaseName(this.key);
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.key));
  }

  delete() {
    fakeDisk.deleteEntry(this.key);
  }
}

export class Directory extends DiskPath {
  static async pickDirectoryAsync() {
    if (fakeDisk.pickedDirectoryUri === null) {
      const code =
        Platform.OS === "ios"
          ? "ERR_FILE_PICKING_CANCELLED"
          : "ERR_PICKER_CANCELLED";
      throw Object.assign(new Error("Cancelled by the user"), { code });
    }
    return new Directory(fakeDisk.pickedDirectoryUri);
  }

  get uri() {
    return `${this.key}/`;
  }

  get exists() {
    return fakeDisk.entries.get(this.key)?.bytes === null;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) {
      return;
    }
    if (intermediates) {
      this.parentDirectory.create({ intermediates, idempotent: true });
    }
    if (this.exists || !this.parentDirectory.exists) {
      throw new Error("Unable to create file or directory");
    }
    fakeDisk.addEntry(this.key, null);
  }

  list() {
    return fakeDisk
      .listChildren(this.key)
      .map(([uri, { bytes }]) => (bytes ? new File(uri) : new Directory(uri)));
  }

  info() {
    const children = fakeDisk.listChildren(this.key);
    return { files: children.map(([, entry]) => entry.displayName) };
  }
}

export class File extends DiskPath {
  get uri() {
    return this.key;
  }

  private get bytes() {
    return fakeDisk.entries.get(this.key)?.bytes ?? null;
  }

  get exists() {
    return this.bytes !== null;
  }

  get size() {
    return this.bytes?.length ?? null;
  }

  get md5() {
    return this.bytes && createHash("md5").update(this.bytes).digest("hex");
  }

  private readAllBytes() {
    if (!this.bytes) {
      throw new Error(`ENOENT: ${this.uri}`);
    }
    return this.bytes;
  }

  async text() {
    return this.readAllBytes().toString("utf8");
  }

  write(content: string | Buffer) {
    if (!this.parentDirectory.exists) {
      throw new Error("The destination path does not exist");
    }
    fakeDisk.addEntry(this.key, content);
  }

  async copy(target: File, { overwrite = false } = {}) {
    await waitForIo();
    if (target.exists) {
      if (!overwrite) {
        throw new Error("Destination already exists");
      }
      target.delete();
    }
    target.write(this.readAllBytes());
  }

  /** Deletes the source, also when it is a content URI. */
  async move(target: File, options?: { overwrite: boolean }) {
    await this.copy(target, options);
    this.delete();
    this.key = target.key;
  }

  open(mode = FileMode.ReadWrite) {
    if (!this.exists && mode !== FileMode.ReadOnly) {
      this.write("");
    }
    const bytes = this.readAllBytes();
    fakeDisk.openHandleCount++;
    return {
      offset: 0,
      readBytes(length: number) {
        const chunk = bytes.subarray(this.offset, this.offset + length);
        this.offset += chunk.length;
        return new Uint8Array(chunk);
      },
      close() {
        fakeDisk.openHandleCount--;
      },
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(fakeDisk.documentUri);
  },
  cache: new Directory(CACHE_URI),
  availableDiskSpace: 8_000_000_000,
};

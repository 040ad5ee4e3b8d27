/** Reads a directory that the user picked. Nothing in it is ever modified. */
import { Directory, type File } from "expo-file-system";

import { prepareDocumentFile } from "@/lib/device/document-files";
import type { SourceDirectory, SourceEntry, SourceFile } from "@/lib/services";

/** Android's provider for internal storage and SD cards. */
const STORAGE_PROVIDER_URI = "content://com.android.externalstorage.documents/";

/** The document id of that provider is `<volume>:<path>`. */
const VOLUME_PREFIX_PATTERN = /^[^:]*:/;

/** `name` is the end of the URI, which on Android is a document id. */
function getEntryName({ uri, name }: Directory | File): string {
  if (!uri.startsWith(STORAGE_PROVIDER_URI)) {
    return name;
  }
  const documentId = uri.split("/").filter(Boolean).pop() ?? "";
  const path = decodeURIComponent(documentId).replace(
    VOLUME_PREFIX_PATTERN,
    "",
  );
  return path.slice(path.lastIndexOf("/") + 1);
}

/**
 * Android's other providers, such as Downloads, have opaque document ids. Only
 * `info()` has their names, in the order of `list()`. It is not used for every
 * directory because it walks the whole tree on the JS thread.
 */
function readEntryNames(
  directory: Directory,
  entries: (Directory | File)[],
): string[] {
  const { uri } = directory;
  return uri.startsWith("content://") && !uri.startsWith(STORAGE_PROVIDER_URI)
    ? (directory.info().files ?? [])
    : entries.map(getEntryName);
}

function createSourceFile(file: File, name: string): SourceFile {
  return {
    kind: "file",
    name,
    // Lazy, because each read is a blocking query. Android reports unknown as 0.
    get sizeBytes() {
      return file.size || null;
    },
    copyTo: async (path) => file.copy(prepareDocumentFile(path)),
  };
}

function listSourceEntries(directory: Directory): SourceEntry[] {
  const entries = directory.list();
  const names = readEntryNames(directory, entries);
  if (names.length !== entries.length) {
    throw new Error(`The directory "${directory.uri}" changed while listed.`);
  }
  return entries.map((entry, index) => {
    const name = names[index] ?? entry.name;
    return entry instanceof Directory
      ? createSourceDirectory(entry, name)
      : createSourceFile(entry, name);
  });
}

export function createSourceDirectory(
  directory: Directory,
  name = getEntryName(directory),
): SourceDirectory {
  return {
    kind: "directory",
    name,
    listEntries: async () => listSourceEntries(directory),
  };
}

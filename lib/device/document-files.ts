import { File, Paths } from "expo-file-system";

/** Resolves `path` on every call, since iOS moves the document directory. */
export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

/** Like `getDocumentFile`, and creates the missing parent directories. */
export function prepareDocumentFile(path: string): File {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfExists(entry: Pick<File, "exists" | "delete">): void {
  if (entry.exists) {
    entry.delete();
  }
}

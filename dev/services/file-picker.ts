import type { BlobStore } from "@/dev/services/blob-store";
import type {
  FilePicker,
  SourceDirectory,
  SourceEntry,
  SourceFile,
} from "@/lib/services";

type InputOptions = Partial<
  Pick<HTMLInputElement, "multiple" | "webkitdirectory">
>;

function chooseFiles(options: InputOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", hidden: true }, options);
    function finishSelection(): void {
      input.remove();
      resolve(Array.from(input.files ?? []));
    }
    input.addEventListener("change", finishSelection);
    input.addEventListener("cancel", finishSelection);
    document.body.append(input);
    input.click();
  });
}

function createSourceFile(blobStore: BlobStore, file: File): SourceFile {
  return {
    kind: "file",
    name: file.name,
    sizeBytes: file.size,
    // A File refers to the original on disk, so store its bytes instead.
    copyTo: async (path) =>
      blobStore.writeBlob(path, new Blob([await file.arrayBuffer()])),
  };
}

/** Rebuilds a tree from the flat list of `files`, by the path segment at `depth`. */
function createEntries(
  blobStore: BlobStore,
  files: File[],
  depth: number,
): SourceEntry[] {
  const sourceFiles: SourceFile[] = [];
  const filesByDirectoryName = new Map<string, File[]>();
  for (const file of files) {
    const name = file.webkitRelativePath.split("/").slice(0, -1)[depth];
    if (name === undefined) {
      sourceFiles.push(createSourceFile(blobStore, file));
    } else {
      const directoryFiles = filesByDirectoryName.get(name) ?? [];
      directoryFiles.push(file);
      filesByDirectoryName.set(name, directoryFiles);
    }
  }
  const directories = Array.from(
    filesByDirectoryName,
    ([name, directoryFiles]): SourceDirectory => ({
      kind: "directory",
      name,
      listEntries: async () =>
        createEntries(blobStore, directoryFiles, depth + 1),
    }),
  );
  return [...sourceFiles, ...directories];
}

export function createBrowserFilePicker(blobStore: BlobStore): FilePicker {
  return {
    async pickAudioFiles() {
      const files = await chooseFiles({ multiple: true });
      return files.map((file) => createSourceFile(blobStore, file));
    },
    async pickDirectory() {
      const files = await chooseFiles({ webkitdirectory: true });
      const [root] = createEntries(blobStore, files, 0);
      return root?.kind === "directory" ? root : null;
    },
    async pickBackupFile() {
      const [file] = await chooseFiles({});
      return file ? createSourceFile(blobStore, file) : null;
    },
  };
}

import type {
  FilePicker,
  SourceDirectory,
  SourceEntry,
  SourceFile,
} from "@/lib/services";
import type { FakeFileStore } from "@/test/fakes/fake-file-store";

/** Returns the selection that the test has set. The default is a cancel. */
export class FakeFilePicker implements FilePicker {
  audioFiles: SourceFile[] = [];
  directory: SourceDirectory | null = null;
  backupFile: SourceFile | null = null;

  constructor(private fileStore: FakeFileStore) {}

  createFile(name: string, bytes: Uint8Array): SourceFile {
    return {
      kind: "file",
      name,
      sizeBytes: bytes.length,
      copyTo: (path) => this.fileStore.writeBytes(path, bytes),
    };
  }

  createDirectory(name: string, entries: SourceEntry[]): SourceDirectory {
    return { kind: "directory", name, listEntries: async () => entries };
  }

  async pickAudioFiles() {
    return this.audioFiles;
  }

  async pickDirectory() {
    return this.directory;
  }

  async pickBackupFile() {
    return this.backupFile;
  }
}

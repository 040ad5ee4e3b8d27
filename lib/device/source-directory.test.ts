import { createDeviceFilePicker } from "@/lib/device/file-picker";
import { deviceFileStore } from "@/lib/device/file-store";
import type { SourceDirectory, SourceFile } from "@/lib/services";
import { fakeDisk } from "@/test/doubles/expo-file-system";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/doubles/expo-file-system"),
);

const STORAGE_TREE_URI =
  "content://com.android.externalstorage.documents/tree/primary%3AMusic";
const DOWNLOADS_TREE_URI =
  "content://com.android.providers.downloads.documents/tree/msd%3A1";
const FILE_NAME = "01: 100% [RB 25].mp3";

/** The URIs of Music, Music/Rumba and the file in it. */
const TREES = {
  "an iOS directory": [
    "file:///storage/Music",
    "file:///storage/Music/Rumba",
    `file:///storage/Music/Rumba/${encodeURIComponent(FILE_NAME)}`,
  ],
  "Android's storage": [
    STORAGE_TREE_URI,
    `${STORAGE_TREE_URI}/document/primary%3AMusic%2FRumba`,
    `${STORAGE_TREE_URI}/document/primary%3AMusic%2FRumba%2F${encodeURIComponent(FILE_NAME)}`,
  ],
  "Android's downloads": [
    DOWNLOADS_TREE_URI,
    `${DOWNLOADS_TREE_URI}/document/msd%3A2`,
    `${DOWNLOADS_TREE_URI}/document/msf%3A3`,
  ],
};

async function pickTree([rootUri, directoryUri, fileUri]: string[]) {
  fakeDisk.addEntry(rootUri, null);
  fakeDisk.addEntry(directoryUri, null, {
    parentUri: rootUri,
    displayName: "Rumba",
  });
  fakeDisk.addEntry(fileUri, "rumba", {
    parentUri: directoryUri,
    displayName: FILE_NAME,
  });
  fakeDisk.pickedDirectoryUri = rootUri;
  const root = (await createDeviceFilePicker().pickDirectory())!;
  const [directory] = (await root.listEntries()) as SourceDirectory[];
  const [file] = (await directory.listEntries()) as SourceFile[];
  return { root, directory, file, fileUri };
}

beforeEach(() => fakeDisk.reset());

describe.each(Object.entries(TREES))("in %s", (_name, uris) => {
  it("lists entries by their display names", async () => {
    const { directory, file } = await pickTree(uris);

    expect(directory).toMatchObject({ kind: "directory", name: "Rumba" });
    expect(file).toMatchObject({ kind: "file", name: FILE_NAME, sizeBytes: 5 });
  });

  it("copies a file and keeps the original", async () => {
    const { file, fileUri } = await pickTree(uris);

    await file.copyTo("temporary/a");

    expect(await deviceFileStore.readText("temporary/a")).toBe("rumba");
    expect(fakeDisk.entries.has(fileUri)).toBe(true);
  });
});

it("names a top-level Android directory without its volume", async () => {
  const { root } = await pickTree(TREES["Android's storage"]);

  expect(root.name).toBe("Music");
});

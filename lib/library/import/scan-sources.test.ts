import {
  MAX_IMPORT_FILE_COUNT,
  scanSources,
} from "@/lib/library/import/scan-sources";
import type { SourceEntry } from "@/lib/services";

function createFile(name: string): SourceEntry {
  return { kind: "file", name, sizeBytes: 1, copyTo: async () => undefined };
}

function createDirectory(name: string, entries: SourceEntry[]): SourceEntry {
  return { kind: "directory", name, listEntries: async () => entries };
}

function nestFile(depth: number): SourceEntry {
  return depth === 0
    ? createFile("a.mp3")
    : createDirectory("level", [nestFile(depth - 1)]);
}

async function scanMusicDirectory(...entries: SourceEntry[]) {
  const { files, rejections } = await scanSources(
    [createDirectory("Music", entries)],
    async () => true,
  );
  return { paths: files.map(({ sourcePath }) => sourcePath), rejections };
}

it("lists the files of subdirectories with their paths", async () => {
  const { paths } = await scanMusicDirectory(
    createDirectory("Jive", [createFile("a.mp3")]),
  );

  expect(paths).toEqual(["Music/Jive/a.mp3"]);
});

it("lists an original before its copy", async () => {
  const { paths } = await scanMusicDirectory(
    createFile("a (1).mp3"),
    createFile("a.mp3"),
  );

  expect(paths).toEqual(["Music/a.mp3", "Music/a (1).mp3"]);
});

it("skips cover images, playlists and hidden entries without a report", async () => {
  const names = ["Cover.JPG", "all.m3u8", "._a.mp3", ".DS_Store", "Thumbs.db"];
  const hiddenDirectory = createDirectory(".Trash", [createFile("a.mp3")]);

  expect(
    await scanMusicDirectory(...names.map(createFile), hiddenDirectory),
  ).toEqual({
    paths: [],
    rejections: [],
  });
});

it("keeps a title that starts with an ellipsis", async () => {
  const { paths } = await scanMusicDirectory(createFile("...And Again.mp3"));

  expect(paths).toHaveLength(1);
});

it("keeps an image that the user chose, so that the report names it", async () => {
  const { files } = await scanSources(
    [createFile("cover.jpg")],
    async () => true,
  );

  expect(files).toHaveLength(1);
});

it("descends 16 levels", async () => {
  expect((await scanMusicDirectory(nestFile(16))).paths).toHaveLength(1);
});

it("reports a directory at level 17", async () => {
  expect(await scanMusicDirectory(nestFile(17))).toMatchObject({
    paths: [],
    rejections: [{ cause: "tooDeep" }],
  });
});

it("reports an unreadable directory and goes on", async () => {
  const lockedDirectory: SourceEntry = {
    kind: "directory",
    name: "Locked",
    listEntries: () => Promise.reject(new Error("EACCES")),
  };

  expect(
    await scanMusicDirectory(lockedDirectory, createFile("z.mp3")),
  ).toMatchObject({
    paths: ["Music/z.mp3"],
    rejections: [{ sourcePath: "Music/Locked", cause: "unreadable" }],
  });
});

describe("the limit on files", () => {
  const fullDirectory = createDirectory(
    "A",
    Array(MAX_IMPORT_FILE_COUNT).fill(createFile("a.mp3")),
  );

  it("allows 20,000", async () => {
    expect((await scanMusicDirectory(fullDirectory)).paths).toHaveLength(
      20_000,
    );
  });

  it("refuses one more without listing the rest", async () => {
    const listEntries = jest.fn();

    await expect(
      scanMusicDirectory(fullDirectory, createFile("B.mp3"), {
        kind: "directory",
        name: "C",
        listEntries,
      }),
    ).rejects.toThrow("more than 20,000 files");
    expect(listEntries).not.toHaveBeenCalled();
  });
});

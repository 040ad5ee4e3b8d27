import { deviceFileStore as fileStore } from "@/lib/device/file-store";
import { fakeDisk } from "@/test/doubles/expo-file-system";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/doubles/expo-file-system"),
);

beforeEach(() => fakeDisk.reset());

it("creates the parent directories of a file that it writes", async () => {
  await fileStore.writeText("temporary/exports/log.csv", "Valčík");

  expect(await fileStore.readText("temporary/exports/log.csv")).toBe("Valčík");
});

it("computes the size and the MD5 of a file", async () => {
  await fileStore.writeText("a.mp3", "abc");

  expect(await fileStore.computeDigest("a.mp3")).toEqual({
    sizeBytes: 3,
    md5: "900150983cd24fb0d6963f7d28e17f72",
  });
});

it.each(["getFileSize", "computeDigest", "openFile", "readText"] as const)(
  "rejects %s for an absent file and does not create it",
  async (method) => {
    await expect(fileStore[method]("a.mp3")).rejects.toThrow("a.mp3");
    expect(await fileStore.hasFile("a.mp3")).toBe(false);
  },
);

it("reads at any position, and fewer bytes at the end", async () => {
  await fileStore.writeText("a.mp3", "abcdef");
  const file = await fileStore.openFile("a.mp3");

  const chunks = [await file.readBytes(4, 10), await file.readBytes(1, 2)];

  expect(chunks.map((chunk) => Buffer.from(chunk).toString())).toEqual([
    "ef",
    "bc",
  ]);
});

it("releases the native handle on close", async () => {
  await fileStore.writeText("a.mp3", "abc");
  const file = await fileStore.openFile("a.mp3");

  await file.close();

  expect(fakeDisk.openHandleCount).toBe(0);
});

it("resolves a move only when the file is at its target", async () => {
  await fileStore.writeText("temporary/a", "abc");

  await fileStore.moveFile("temporary/a", "music/a.mp3");

  expect(await fileStore.readText("music/a.mp3")).toBe("abc");
  expect(await fileStore.hasFile("temporary/a")).toBe(false);
});

it("replaces the target of a move", async () => {
  await fileStore.writeText("temporary/a", "new");
  await fileStore.writeText("music/a.mp3", "old");

  await fileStore.moveFile("temporary/a", "music/a.mp3");

  expect(await fileStore.readText("music/a.mp3")).toBe("new");
});

it("keeps the target of a move whose source is absent", async () => {
  await fileStore.writeText("music/a.mp3", "old");

  await expect(
    fileStore.moveFile("temporary/a", "music/a.mp3"),
  ).rejects.toThrow();

  expect(await fileStore.readText("music/a.mp3")).toBe("old");
});

it("deletes a directory with its contents and nothing else", async () => {
  await fileStore.writeText("temporary/exports/log.csv", "log");
  await fileStore.writeText("music/a.mp3", "abc");

  await fileStore.deleteDirectory("temporary");

  expect(await fileStore.hasFile("temporary/exports/log.csv")).toBe(false);
  expect(await fileStore.hasFile("music/a.mp3")).toBe(true);
});

it.each(["deleteFile", "deleteDirectory"] as const)(
  "resolves %s for an absent path",
  async (method) => {
    await expect(fileStore[method]("absent")).resolves.toBeUndefined();
  },
);

it("finds a file after the document directory has moved", async () => {
  await fileStore.writeText("music/a.mp3", "abc");

  fakeDisk.moveDocumentDirectory("file:///app/2/documents");

  expect(await fileStore.hasFile("music/a.mp3")).toBe(true);
  expect(await fileStore.resolveUri("music/a.mp3")).toBe(
    "file:///app/2/documents/music/a.mp3",
  );
});

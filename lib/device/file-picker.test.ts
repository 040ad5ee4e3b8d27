import { Platform } from "react-native";

import {
  createDeviceFilePicker,
  deletePickerCache,
} from "@/lib/device/file-picker";
import { deviceFileStore } from "@/lib/device/file-store";
import { ActionCancelledError } from "@/lib/errors";
import {
  fakeSelection,
  getDocumentAsync,
  getOriginalUri,
  PICKER_CACHE_URI,
} from "@/test/doubles/expo-document-picker";
import { Directory, fakeDisk } from "@/test/doubles/expo-file-system";

jest.mock("expo-document-picker", () =>
  jest.requireActual("@/test/doubles/expo-document-picker"),
);
jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/doubles/expo-file-system"),
);

const picker = createDeviceFilePicker();

beforeEach(() => {
  fakeDisk.reset();
  fakeSelection.files = [
    { name: "Waltz [SW 29].mp3", content: "waltz" },
    { name: "Tango.m4a", content: "tango", hasSize: false },
  ];
});

it("takes names and sizes from the picker, not from the URIs", async () => {
  expect(await picker.pickAudioFiles()).toMatchObject([
    { name: "Waltz [SW 29].mp3", sizeBytes: 5 },
    { name: "Tango.m4a", sizeBytes: null },
  ]);
});

it("offers every type, and copies to the cache only on iOS", async () => {
  await picker.pickAudioFiles();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: "*/*",
    multiple: true,
    copyToCacheDirectory: Platform.OS === "ios",
  });
});

it("copies a picked file into a new directory", async () => {
  const [file] = await picker.pickAudioFiles();

  await file.copyTo("temporary/a");

  expect(await deviceFileStore.readText("temporary/a")).toBe("waltz");
});

it("keeps the original and no copy in the cache", async () => {
  const [file] = await picker.pickAudioFiles();

  await file.copyTo("temporary/a");

  expect(fakeDisk.entries.has(getOriginalUri(0))).toBe(true);
  expect(fakeDisk.entries.has(`${PICKER_CACHE_URI}/0`)).toBe(false);
});

it("deletes the cached copies of files that were never imported", async () => {
  await picker.pickAudioFiles();

  deletePickerCache();

  expect(fakeDisk.listChildren(PICKER_CACHE_URI)).toEqual([]);
});

it("picks one backup file", async () => {
  fakeSelection.files = [{ name: "backup.json", content: "{}" }];

  expect(await picker.pickBackupFile()).toMatchObject({ name: "backup.json" });
});

it("resolves with nothing when a picker is cancelled", async () => {
  fakeSelection.files = [];

  expect(await picker.pickAudioFiles()).toEqual([]);
  expect(await picker.pickBackupFile()).toBeNull();
  expect(await picker.pickDirectory()).toBeNull();
});

it("rejects when the directory picker fails for another reason", async () => {
  jest
    .spyOn(Directory, "pickDirectoryAsync")
    .mockRejectedValueOnce(new Error("No activity"));

  await expect(picker.pickDirectory()).rejects.toThrow("No activity");
});

it("cancels a second picker while the first is open", async () => {
  const firstPick = picker.pickAudioFiles();

  await expect(picker.pickAudioFiles()).rejects.toThrow(ActionCancelledError);
  expect(await firstPick).toHaveLength(2);
});

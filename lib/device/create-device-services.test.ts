import { readFileSync } from "node:fs";

import { Platform } from "react-native";

import { createAppContext } from "@/lib/create-app-context";
import { createDeviceServices } from "@/lib/device/create-device-services";
import { importAudioFiles } from "@/lib/library/import/import-audio-files";
import { tracksAtom } from "@/lib/library/track-store";
import {
  fakeSelection,
  getOriginalUri,
} from "@/test/doubles/expo-document-picker";
import { fakeDisk } from "@/test/doubles/expo-file-system";

jest.mock("expo-audio", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-document-picker", () =>
  jest.requireActual("@/test/doubles/expo-document-picker"),
);
jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/doubles/expo-file-system"),
);
jest.mock("expo-screen-orientation", () =>
  jest.requireActual("@/test/doubles/expo-screen-orientation"),
);
jest.mock("expo-secure-store", () =>
  jest.requireActual("@/test/doubles/expo-secure-store"),
);
jest.mock("expo-sqlite", () =>
  jest.requireActual("@/test/doubles/expo-sqlite"),
);
jest.mock("react-native-audio-api", () =>
  jest.requireActual("@/test/doubles/react-native-audio-api"),
);

const MP3_BYTES = readFileSync(
  `${__dirname}/../../test/fixtures/audio/waltz.mp3`,
);

// The preset leaves the version undefined.
jest
  .spyOn(Platform, "Version", "get")
  .mockReturnValue(Platform.OS === "ios" ? "18.4" : 34);

async function launchAndImport() {
  fakeDisk.reset();
  fakeSelection.files = [
    { name: "Notes.mp3", content: "This is not audio." },
    { name: "Moon | River [SW 29].mp3", content: MP3_BYTES },
  ];
  const context = await createAppContext(await createDeviceServices());
  const files = await context.services.filePicker.pickAudioFiles();
  const report = await importAudioFiles(context, files);
  return { ...context, report };
}

it("imports a picked file and rejects one that is not audio", async () => {
  const { report, store } = await launchAndImport();

  expect(report.results).toMatchObject([
    { status: "rejected", cause: "notAudio" },
    { status: "imported" },
  ]);
  expect(store.get(tracksAtom)).toMatchObject([
    { danceId: "standard-waltz", bpm: 87 },
  ]);
});

it("leaves the originals, one copy of the track and no open handle", async () => {
  const { store } = await launchAndImport();

  const fileUris = [...fakeDisk.entries]
    .filter(([, { bytes }]) => bytes !== null)
    .map(([uri]) => uri);
  expect(fileUris).toEqual([
    getOriginalUri(0),
    getOriginalUri(1),
    `${fakeDisk.documentUri}/${store.get(tracksAtom)[0].fileUri}`,
  ]);
  expect(fakeDisk.openHandleCount).toBe(0);
});

it("finds an imported track after the document directory has moved", async () => {
  const { services, store } = await launchAndImport();

  fakeDisk.moveDocumentDirectory("file:///app/2/documents");

  const [track] = store.get(tracksAtom);
  expect(await services.fileStore.hasFile(track.fileUri)).toBe(true);
});

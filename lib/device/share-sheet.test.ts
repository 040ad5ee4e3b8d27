import { deviceFileStore } from "@/lib/device/file-store";
import { createDeviceShareSheet } from "@/lib/device/share-sheet";
import { ActionCancelledError } from "@/lib/errors";
import { fakeDisk } from "@/test/doubles/expo-file-system";
import { shareAsync } from "@/test/doubles/expo-sharing";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/doubles/expo-file-system"),
);
jest.mock("expo-sharing", () =>
  jest.requireActual("@/test/doubles/expo-sharing"),
);

const shareSheet = createDeviceShareSheet();

beforeEach(async () => {
  shareAsync.mockClear();
  fakeDisk.reset();
  await deviceFileStore.writeText("log.csv", "log");
});

it("shares a file URI with its MIME type", async () => {
  await shareSheet.shareFile("log.csv", "text/csv");

  expect(shareAsync).toHaveBeenCalledWith(`${fakeDisk.documentUri}/log.csv`, {
    mimeType: "text/csv",
  });
});

it("cancels a second call while the sheet is open", async () => {
  const firstCall = shareSheet.shareFile("log.csv", "text/csv");

  await expect(shareSheet.shareFile("log.csv", "text/csv")).rejects.toThrow(
    ActionCancelledError,
  );
  await firstCall;
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it("opens again after a failure", async () => {
  await expect(shareSheet.shareFile("absent.csv", "text/csv")).rejects.toThrow(
    "absent.csv",
  );

  await expect(
    shareSheet.shareFile("log.csv", "text/csv"),
  ).resolves.toBeUndefined();
});

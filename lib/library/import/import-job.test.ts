import { ActionCancelledError } from "@/lib/errors";
import {
  cancelImport,
  importJobAtom,
  startImport,
} from "@/lib/library/import/import-job";
import { tracksAtom } from "@/lib/library/track-store";
import { cancelUnlockRequest } from "@/lib/lock/lock-guard";
import { createAudioFiles } from "@/test/support/import-sources";
import { enableLock } from "@/test/support/lock";
import {
  createTestContext,
  type TestContext,
} from "@/test/support/test-context";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.services.filePicker.audioFiles = createAudioFiles(
    context.services,
    3,
  );
});

const getJob = () => context.store.get(importJobAtom);

it("opens one picker on a double tap", async () => {
  const pickAudioFiles = jest.spyOn(
    context.services.filePicker,
    "pickAudioFiles",
  );

  await Promise.all([
    startImport(context, "files"),
    startImport(context, "files"),
  ]);

  expect(pickAudioFiles).toHaveBeenCalledTimes(1);
});

it("returns to idle when the picker is cancelled", async () => {
  await startImport(context, "directory");

  expect(getJob()).toEqual({ state: "idle" });
});

it("returns to idle when the picker fails", async () => {
  context.services.filePicker.pickAudioFiles = () =>
    Promise.reject(new Error("busy"));

  await expect(startImport(context, "files")).rejects.toThrow("busy");
  expect(getJob()).toEqual({ state: "idle" });
});

it("keeps the finished files after a cancel", async () => {
  const [firstFile] = context.services.filePicker.audioFiles;
  const { copyTo } = firstFile;
  firstFile.copyTo = (path) => {
    cancelImport(context.store);
    return copyTo(path);
  };

  await startImport(context, "files");

  expect(getJob()).toMatchObject({
    report: { isCancelled: true, remainingCount: 2 },
  });
  expect(context.store.get(tracksAtom)).toHaveLength(1);
});

it("opens no picker without the code of a locked library", async () => {
  await enableLock(context, ["libraryEditing"]);
  const pickAudioFiles = jest.spyOn(
    context.services.filePicker,
    "pickAudioFiles",
  );

  const importResult = startImport(context, "files");
  cancelUnlockRequest(context.store);

  await expect(importResult).rejects.toThrow(ActionCancelledError);
  expect(pickAudioFiles).not.toHaveBeenCalled();
});

it("keeps the screen on only while it runs", async () => {
  await startImport(context, "files");

  expect(context.services.display.setKeepAwake.mock.calls).toEqual([
    [true, "import"],
    [false, "import"],
  ]);
});

import { deviceFileStore } from "@/lib/device/file-store";
import { createDeviceMailComposer } from "@/lib/device/mail-composer";
import { ActionCancelledError } from "@/lib/errors";
import { fakeDisk } from "@/test/doubles/expo-file-system";
import {
  composeAsync,
  isAvailableAsync,
} from "@/test/doubles/expo-mail-composer";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/doubles/expo-file-system"),
);
jest.mock("expo-mail-composer", () =>
  jest.requireActual("@/test/doubles/expo-mail-composer"),
);

const FIELDS = { subject: "Log", body: "Attached.", recipients: [] };
const MESSAGE = { ...FIELDS, attachmentPath: "log.csv" };

const mailComposer = createDeviceMailComposer();

beforeEach(async () => {
  fakeDisk.reset();
  await deviceFileStore.writeText("log.csv", "log");
});

it("reports a device without a mail account", async () => {
  isAvailableAsync.mockResolvedValueOnce(false);

  expect(await mailComposer.isAvailable()).toBe(false);
});

it("attaches the file by its URI", async () => {
  await mailComposer.composeMessage(MESSAGE);

  expect(composeAsync).toHaveBeenLastCalledWith({
    ...FIELDS,
    attachments: [`${fakeDisk.documentUri}/log.csv`],
  });
});

it("keeps the attachment, which Android reads after the call", async () => {
  await mailComposer.composeMessage(MESSAGE);

  expect(await deviceFileStore.hasFile("log.csv")).toBe(true);
});

it("cancels a second draft while the first is open", async () => {
  const firstDraft = mailComposer.composeMessage(MESSAGE);

  await expect(mailComposer.composeMessage(MESSAGE)).rejects.toThrow(
    ActionCancelledError,
  );
  await firstDraft;
});

import { emailExport, shareExport } from "@/lib/export/export-actions";
import { buildTrack } from "@/test/support/builders";
import { createTestContext } from "@/test/support/test-context";

function createContext() {
  return createTestContext({ tracks: [buildTrack({ title: "Moon River" })] });
}

it("attaches the CSV to a mail draft", async () => {
  const context = await createContext();
  const { fileStore, mailComposer } = context.services;

  await emailExport(context, "tracks");

  const [{ attachmentPath }] = mailComposer.messages;
  expect(await fileStore.readText(attachmentPath)).toContain('"Moon River"');
});

it("opens no draft without a mail account", async () => {
  const context = await createContext();
  context.services.mailComposer.hasAccount = false;

  expect(await emailExport(context, "tracks")).toBe("noMailAccount");
  expect(context.services.mailComposer.messages).toEqual([]);
});

it("shares a file named after the export and the local date", async () => {
  const context = await createContext();
  context.services.clock.getEpochMs = () => Date.parse("2027-01-04T23:59");

  await shareExport(context, "tracks");

  expect(context.services.shareSheet.shareFile).toHaveBeenCalledWith(
    "temporary/exports/final-six-tempo-and-ratings-2027-01-04.csv",
    "text/csv",
  );
});

it.each(["log", "tracks"])(
  "reports an empty %s export even without a mail account",
  async (kind) => {
    const context = await createTestContext();
    context.services.mailComposer.hasAccount = false;

    await expect(emailExport(context, kind)).rejects.toThrow(
      "Nothing to export",
    );
  },
);

it("opens no draft when the disk is full", async () => {
  const context = await createContext();
  context.services.fileStore.capacityBytes = 0;

  await expect(emailExport(context, "tracks")).rejects.toThrow("ENOSPC");
  expect(context.services.mailComposer.messages).toEqual([]);
});

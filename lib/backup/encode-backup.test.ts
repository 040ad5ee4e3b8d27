import { MAX_BACKUP_BYTES } from "@/lib/backup/backup-format";
import { encodeBackup } from "@/lib/backup/encode-backup";
import { createBackupText, LINKED_DATA } from "@/test/support/backup";
import { buildTrack } from "@/test/support/builders";
import { enableLock } from "@/test/support/lock";
import { buildLogEntry } from "@/test/support/log-builders";
import { createTestContext } from "@/test/support/test-context";

it("writes other scripts as ASCII escapes", async () => {
  expect(await createBackupText()).toContain(
    '"title":"Val\\u010d\\u00edk \\u821e\\u66f2"',
  );
});

it("writes no path of the app's audio files", async () => {
  expect(await createBackupText()).not.toContain("music/");
});

it("writes the same backup with and without a lock", async () => {
  const context = await createTestContext(LINKED_DATA);
  context.services.clock.getEpochMs = () => 0;
  const expectedText = await encodeBackup(context);

  await enableLock(context);

  expect(await encodeBackup(context)).toBe(expectedText);
});

it("refuses to write a record that a restore would reject", async () => {
  const tracks = [buildTrack({ title: "Moon River", rating: 9 })];

  await expect(createBackupText({ tracks })).rejects.toThrow(
    "The track “Moon River” is damaged",
  );
});

it("refuses to write a backup over the size limit", async () => {
  const templateName = "x".repeat(MAX_BACKUP_BYTES);

  await expect(
    createBackupText({ logEntries: [buildLogEntry({ templateName })] }),
  ).rejects.toThrow("larger than 100 MB");
});

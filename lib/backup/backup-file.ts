import type { AppContext } from "@/lib/app-context";
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type Backup,
} from "@/lib/backup/backup-format";
import { encodeBackup } from "@/lib/backup/encode-backup";
import { FOREIGN_FILE_MESSAGE, parseBackup } from "@/lib/backup/parse-backup";
import { UserFacingError } from "@/lib/errors";
import { writeExportFile } from "@/lib/export/export-file";
import type { SourceFile } from "@/lib/services";
import { TEMPORARY_DIRECTORY } from "@/lib/storage-paths";

/** Writes a backup and opens the share sheet, where the user saves it. */
export async function shareBackup(context: AppContext): Promise<void> {
  const path = await writeExportFile(
    context,
    { name: "backup", extension: "json" },
    await encodeBackup(context),
  );
  await context.services.shareSheet.shareFile(path, "application/json");
}

/** Reads and validates `file`. Changes nothing. */
export async function readBackupFile(
  { services }: AppContext,
  file: SourceFile,
): Promise<Backup> {
  const { clock, crypto, fileStore } = services;
  assertSizeWithinLimit(file.sizeBytes ?? 0);
  const path = `${TEMPORARY_DIRECTORY}/${crypto.createUuid()}.json`;
  try {
    await file.copyTo(path);
    // The picker does not always report a size.
    assertSizeWithinLimit(await fileStore.getFileSize(path));
    const text = await fileStore.readText(path).catch((error: unknown) => {
      // iOS rejects bytes that are not text.
      throw new UserFacingError(FOREIGN_FILE_MESSAGE, { cause: error });
    });
    return await parseBackup(clock, text);
  } finally {
    await fileStore.deleteFile(path);
  }
}

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new UserFacingError(
      `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, so it isn't a Final Six backup. Choose another file.`,
    );
  }
}

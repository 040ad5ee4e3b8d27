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
import type { FileStore, SourceFile } from "@/lib/services";
import { TEMPORARY_DIRECTORY } from "@/lib/storage-paths";

/** Leaves room for a byte order mark and white space before the JSON. */
const PREFIX_LENGTH = 16;
const OPENING_BRACE_BYTE = 0x7b;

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
    await assertPlausibleContent(fileStore, path);
    return await parseBackup(clock, await fileStore.readText(path));
  } finally {
    await fileStore.deleteFile(path);
  }
}

/** Rejects a song or a video picked by mistake before it is read into memory. */
async function assertPlausibleContent(
  fileStore: FileStore,
  path: string,
): Promise<void> {
  const file = await fileStore.openFile(path);
  try {
    // The picker does not always report a size.
    assertSizeWithinLimit(file.sizeBytes);
    if (file.sizeBytes === 0) {
      throw new UserFacingError(
        "This file is empty. If it is stored online, download it and try again.",
      );
    }
    const prefix = await file.readBytes(0, PREFIX_LENGTH);
    if (!prefix.includes(OPENING_BRACE_BYTE)) {
      throw new UserFacingError(FOREIGN_FILE_MESSAGE);
    }
  } finally {
    await file.close();
  }
}

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new UserFacingError(
      `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, so it isn't a Final Six backup. Choose another file.`,
    );
  }
}

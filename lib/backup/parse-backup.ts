import {
  BACKUP_FORMAT,
  BACKUP_SECTIONS,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSignatureSchema,
  type Backup,
  type BackupSection,
} from "@/lib/backup/backup-format";
import { UserFacingError } from "@/lib/errors";
import { formatInteger } from "@/lib/format";
import { createContentKey } from "@/lib/library/track";
import type { Clock } from "@/lib/services";
import { mapInTimeSlices } from "@/lib/time-slice";

export const FOREIGN_FILE_MESSAGE =
  "This file isn't a Final Six backup. Choose a file whose name starts with “final-six-backup”.";

/** Validates all of `text`. Throws a `UserFacingError` that names the cause. */
export async function parseBackup(clock: Clock, text: string): Promise<Backup> {
  const json = parseJson(text);
  const signature = backupSignatureSchema.loose().safeParse(json);
  if (!signature.success) {
    throw new UserFacingError(FOREIGN_FILE_MESSAGE);
  }
  const members = signature.data;
  if (members.version > BACKUP_VERSION) {
    throw new UserFacingError(
      "This backup was made by a newer version of Final Six. Update the app to restore it.",
    );
  }
  const header = backupHeaderSchema.safeParse(members);
  if (!header.success) {
    throw createDamageError("its date or settings can't be read");
  }
  const { tracks, playlists, templates, logEntries } = BACKUP_SECTIONS;
  const backup = {
    ...header.data,
    tracks: await parseSection(clock, members, tracks),
    playlists: await parseSection(clock, members, playlists),
    templates: await parseSection(clock, members, templates),
    logEntries: await parseSection(clock, members, logEntries),
  };
  const contentKeys = new Set(backup.tracks.map(createContentKey));
  if (contentKeys.size < backup.tracks.length) {
    throw createDamageError("it lists the same audio file twice");
  }
  return backup;
}

function parseJson(text: string): unknown {
  try {
    // trimStart also removes the byte order mark that Windows editors add.
    return JSON.parse(text.trimStart());
  } catch (error) {
    const message = text.includes(`"${BACKUP_FORMAT}"`)
      ? "This backup is incomplete or damaged. Copy the file to this device again, or choose another backup."
      : FOREIGN_FILE_MESSAGE;
    throw new UserFacingError(message, { cause: error });
  }
}

async function parseSection<Item extends { id: string }>(
  clock: Clock,
  members: Record<string, unknown>,
  { key, noun, schema }: BackupSection<Item>,
): Promise<Item[]> {
  const records = members[key];
  if (!Array.isArray(records)) {
    throw createDamageError(`its ${noun} list is missing`);
  }
  const ids = new Set<string>();
  return mapInTimeSlices(clock, records, (record) => {
    const result = schema.safeParse(record);
    if (!result.success || ids.has(result.data.id)) {
      const problem = result.success ? "is listed twice" : "can't be read";
      throw createDamageError(
        `${noun} ${formatInteger(ids.size + 1)} ${problem}`,
      );
    }
    ids.add(result.data.id);
    return result.data;
  });
}

function createDamageError(problem: string): UserFacingError {
  return new UserFacingError(
    `This backup is damaged: ${problem}. Choose another backup.`,
  );
}

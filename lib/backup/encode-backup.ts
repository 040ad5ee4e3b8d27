import type { AppContext } from "@/lib/app-context";
import {
  BACKUP_FORMAT,
  BACKUP_SECTIONS,
  BACKUP_VERSION,
  backupHeaderSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type BackupHeader,
  type BackupSection,
} from "@/lib/backup/backup-format";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { UserFacingError } from "@/lib/errors";
import { playlistsAtom } from "@/lib/library/playlist-store";
import { ensureLibraryLoaded, tracksAtom } from "@/lib/library/track-store";
import { mapLogEntries } from "@/lib/log/log-queries";
import { templatesAtom } from "@/lib/rounds/template-store";
import { editedSettingsAtom } from "@/lib/settings/settings-store";
import { mapInTimeSlices } from "@/lib/time-slice";

/**
 * Returns the backup as JSON with one record per line. Each record passes the
 * reader's schema and the whole passes its size limit, so it can be restored.
 */
export async function encodeBackup(context: AppContext): Promise<string> {
  const { services, store } = context;
  await ensureLibraryLoaded(context);
  // Read before any await, so that the lists agree with each other.
  const header = buildHeader(context);
  const tracks = store.get(tracksAtom);
  const playlists = store.get(playlistsAtom);
  const templates = store.get(templatesAtom);

  const lines = {
    tracks: await mapInTimeSlices(services.clock, tracks, (track) =>
      encodeRecord(BACKUP_SECTIONS.tracks, track, track.title),
    ),
    playlists: await mapInTimeSlices(services.clock, playlists, (playlist) =>
      encodeRecord(BACKUP_SECTIONS.playlists, playlist, playlist.name),
    ),
    templates: await mapInTimeSlices(services.clock, templates, (template) =>
      encodeRecord(BACKUP_SECTIONS.templates, template, template.name),
    ),
    logEntries: await mapLogEntries(context, {}, (entry) =>
      encodeRecord(BACKUP_SECTIONS.logEntries, entry, entry.templateName),
    ),
  };
  const members = [
    ...Object.entries(header).map(
      ([key, value]) => `"${key}":${encodeAsciiJson(value)}`,
    ),
    ...Object.entries(lines).map(
      ([key, records]) => `"${key}":[\n${records.join(",\n")}\n]`,
    ),
  ];
  const text = `{\n${members.join(",\n")}\n}\n`;
  if (text.length > MAX_BACKUP_BYTES) {
    throw new UserFacingError(
      `The backup would be larger than ${MAX_BACKUP_MEGABYTES} MB, which can't be restored. Export the log, delete it, and back up again.`,
    );
  }
  return text;
}

function buildHeader({ services, store }: AppContext): BackupHeader {
  const editedDances = Object.values(store.get(dancesAtom)).filter(
    ({ id, targetBpm }) => targetBpm !== DEFAULT_DANCES[id].targetBpm,
  );
  return backupHeaderSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(services.clock.getEpochMs()).toISOString(),
    settings: store.get(editedSettingsAtom),
    targetBpms: Object.fromEntries(
      editedDances.map(({ id, targetBpm }) => [id, targetBpm]),
    ),
  });
}

function encodeRecord<Item>(
  { noun, schema }: BackupSection<Item>,
  record: Item,
  recordName: string,
): string {
  const result = schema.safeParse(record);
  if (!result.success) {
    throw new UserFacingError(
      `The ${noun} “${recordName}” is damaged and can't be backed up. Delete it and back up again.`,
    );
  }
  return encodeAsciiJson(result.data);
}

/**
 * ASCII survives a mail app or an editor that changes the file's encoding, and
 * its length is its size in bytes.
 */
function encodeAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) =>
      `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

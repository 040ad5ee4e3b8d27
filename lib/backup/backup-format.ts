import { z } from "zod";

import { DANCE_IDS } from "@/lib/dances/catalog";
import { MAX_BPM, MIN_BPM } from "@/lib/dances/tempo";
import { playlistSchema } from "@/lib/library/playlist-store";
import { trackSchema } from "@/lib/library/track";
import { logEntrySchema } from "@/lib/log/log-entry";
import { roundTemplateSchema } from "@/lib/rounds/template";
import { editedSettingsSchema } from "@/lib/settings/settings-store";

export const BACKUP_FORMAT = "final-six-backup";

/** Increase it with any change that an older version would misread. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The fields that every version of the format keeps. */
export const backupSignatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const backupHeaderSchema = backupSignatureSchema.extend({
  createdAt: z.iso.datetime(),
  settings: editedSettingsSchema,
  /** Only the target tempi that differ from their defaults. */
  targetBpms: z.partialRecord(
    z.enum(DANCE_IDS),
    z.number().min(MIN_BPM).max(MAX_BPM),
  ),
});

/** Whether and where a device holds the audio is not part of a backup. */
const backupTrackSchema = trackSchema.omit({ fileUri: true, isMissing: true });

/** A list of records in the file. `noun` names one record for the user. */
export type BackupSection<Item> = {
  key: string;
  noun: string;
  schema: z.ZodType<Item>;
};

export const BACKUP_SECTIONS = {
  tracks: { key: "tracks", noun: "track", schema: backupTrackSchema },
  playlists: { key: "playlists", noun: "playlist", schema: playlistSchema },
  templates: { key: "templates", noun: "round", schema: roundTemplateSchema },
  logEntries: { key: "logEntries", noun: "log entry", schema: logEntrySchema },
} as const;

export type BackupHeader = z.infer<typeof backupHeaderSchema>;

export type BackupTrack = z.infer<typeof backupTrackSchema>;

export type Backup = BackupHeader & {
  [Key in keyof typeof BACKUP_SECTIONS]: z.infer<
    (typeof BACKUP_SECTIONS)[Key]["schema"]
  >[];
};

// After changing this file, run `npm run generate:migration`.
import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

import type { DanceId, DanceStyle } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import type { LogEntry } from "@/lib/log/log-entry";

export const dancesTable = sqliteTable("dances", {
  id: text().$type<DanceId>().primaryKey(),
  name: text().notNull(),
  style: text().$type<DanceStyle>().notNull(),
  targetBpm: real().notNull(),
});

export const tracksTable = sqliteTable(
  "tracks",
  {
    id: text().primaryKey(),
    fileUri: text().notNull(),
    sourcePath: text().notNull(),
    sizeBytes: integer().notNull(),
    md5: text().notNull(),
    isMissing: integer({ mode: "boolean" }).notNull(),
    importedAt: text().notNull(),
    title: text().notNull(),
    artist: text().notNull(),
    album: text().notNull(),
    genre: text().notNull(),
    durationSec: real().notNull(),
    taggedTempo: real(),
    danceId: text()
      .$type<DanceId>()
      .references(() => dancesTable.id),
    needsDanceReview: integer({ mode: "boolean" }).notNull(),
    bpm: real(),
    bpmSource: text().$type<Track["bpmSource"]>().notNull(),
    rating: integer().notNull(),
    gainCorrectionDb: real().notNull(),
    skipStartSec: real().notNull(),
    secondHighlightSec: real(),
    editedFields: text({ mode: "json" })
      .$type<Track["editedFields"]>()
      .notNull(),
    analysisStatus: text().$type<Track["analysisStatus"]>().notNull(),
    measuredLoudnessDb: real(),
    leadingSilenceSec: real().notNull(),
  },
  (table) => [uniqueIndex("tracks_content").on(table.md5, table.sizeBytes)],
);

export const playlistsTable = sqliteTable("playlists", {
  id: text().primaryKey(),
  name: text().notNull(),
});

export const templatesTable = sqliteTable("templates", {
  id: text().primaryKey(),
  /** A `RoundTemplate` without `id` and `breakTrackIds`. */
  options: text({ mode: "json" }).$type<Record<string, unknown>>().notNull(),
});

export type TrackListOwnerTable = typeof playlistsTable | typeof templatesTable;

/** Defines ordered track lists whose rows are deleted with the owner or track. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle infers the table type.
function defineTrackListTable(name: string, ownerTable: TrackListOwnerTable) {
  return sqliteTable(
    name,
    {
      ownerId: text()
        .notNull()
        .references(() => ownerTable.id, { onDelete: "cascade" }),
      trackId: text()
        .notNull()
        .references(() => tracksTable.id, { onDelete: "cascade" }),
      position: integer().notNull(),
    },
    (table) => [
      primaryKey({ columns: [table.ownerId, table.trackId] }),
      index(`${name}_track`).on(table.trackId),
    ],
  );
}

export type TrackListTable = ReturnType<typeof defineTrackListTable>;

export const playlistTracksTable = defineTrackListTable(
  "playlist_tracks",
  playlistsTable,
);

export const breakTracksTable = defineTrackListTable(
  "break_tracks",
  templatesTable,
);

export const logEntriesTable = sqliteTable(
  "log_entries",
  {
    id: text().primaryKey(),
    templateName: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text().notNull(),
    status: text().$type<LogEntry["status"]>().notNull(),
    items: text({ mode: "json" }).$type<LogEntry["items"]>().notNull(),
  },
  (table) => [index("log_entries_started_at").on(table.startedAt)],
);

/** Single JSON values by key, such as the settings. */
export const propertiesTable = sqliteTable("properties", {
  key: text().primaryKey(),
  value: text({ mode: "json" }).notNull(),
});

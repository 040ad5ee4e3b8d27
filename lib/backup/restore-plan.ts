import type { AppContext, AppStore } from "@/lib/app-context";
import type { Backup } from "@/lib/backup/backup-format";
import { mergePlaylists } from "@/lib/backup/merge-playlists";
import { createMissingTrack, mergeTrack } from "@/lib/backup/merge-track";
import { DANCE_IDS, DEFAULT_DANCES, type DanceId } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import type { Orm } from "@/lib/database/database";
import { logEntriesTable } from "@/lib/database/schema";
import { playlistsAtom, type Playlist } from "@/lib/library/playlist-store";
import { createContentKey, type Track } from "@/lib/library/track";
import { tracksAtom } from "@/lib/library/track-store";
import type { LogEntry } from "@/lib/log/log-entry";
import type { RoundTemplate } from "@/lib/rounds/template";
import { templatesAtom } from "@/lib/rounds/template-store";
import {
  editedSettingsAtom,
  type Settings,
} from "@/lib/settings/settings-store";
import { mapInTimeSlices } from "@/lib/time-slice";

/** What a restore writes. It holds nothing that the device already has. */
export type RestorePlan = {
  newTracks: Track[];
  updatedTracks: Track[];
  playlists: Playlist[];
  templates: RoundTemplate[];
  logEntries: LogEntry[];
  settings: Partial<Settings>;
  targetBpms: [DanceId, number][];
};

/** Maps an id in the backup to the id of the same record on this device. */
type IdMap = ReadonlyMap<string, string>;

/** Call it inside a database task, so that the stored data cannot change. */
export async function planRestore(
  context: AppContext,
  orm: Orm,
  backup: Backup,
): Promise<RestorePlan> {
  const { store } = context;
  const { trackIdMap, ...trackChanges } = await planTracks(context, backup);
  const { changedPlaylists, localIdsByBackupId } = mergePlaylists(
    store.get(playlistsAtom),
    backup.playlists.map((playlist) => ({
      ...playlist,
      trackIds: remapTrackIds(playlist.trackIds, trackIdMap),
    })),
  );
  return {
    ...trackChanges,
    playlists: changedPlaylists,
    templates: selectNewRecords(backup.templates, store.get(templatesAtom)).map(
      (template) => remapTemplate(template, trackIdMap, localIdsByBackupId),
    ),
    logEntries: await mapInTimeSlices(
      context.services.clock,
      selectNewRecords(
        backup.logEntries,
        await orm.select({ id: logEntriesTable.id }).from(logEntriesTable),
      ),
      (entry) => remapLogEntry(entry, trackIdMap),
    ),
    settings: planSettings(store, backup),
    targetBpms: planTargetBpms(store, backup),
  };
}

async function planTracks(
  { services: { clock, crypto }, store }: AppContext,
  backup: Backup,
): Promise<{ newTracks: Track[]; updatedTracks: Track[]; trackIdMap: IdMap }> {
  const localTracksByContent = new Map(
    store.get(tracksAtom).map((track) => [createContentKey(track), track]),
  );
  const newTracks: Track[] = [];
  const updatedTracks: Track[] = [];
  const idPairs = await mapInTimeSlices(clock, backup.tracks, (backupTrack) => {
    const local = localTracksByContent.get(createContentKey(backupTrack));
    const track = local
      ? mergeTrack(local, backupTrack)
      : createMissingTrack(backupTrack, crypto.createUuid());
    if (!local) {
      newTracks.push(track);
    } else if (isTrackChanged(local, track)) {
      updatedTracks.push(track);
    }
    return [backupTrack.id, track.id] as const;
  });
  return { newTracks, updatedTracks, trackIdMap: new Map(idPairs) };
}

function isTrackChanged(local: Track, merged: Track): boolean {
  return (Object.keys(merged) as (keyof Track)[]).some((field) =>
    field === "editedFields"
      ? merged.editedFields.length > local.editedFields.length
      : merged[field] !== local[field],
  );
}

function selectNewRecords<Item extends { id: string }>(
  backupRecords: readonly Item[],
  localRecords: readonly { id: string }[],
): Item[] {
  const localIds = new Set(localRecords.map(({ id }) => id));
  return backupRecords.filter(({ id }) => !localIds.has(id));
}

/** Drops repeated ids and ids of tracks that the backup does not hold. */
function remapTrackIds(trackIds: string[], trackIdMap: IdMap): string[] {
  return Array.from(
    new Set(trackIds.flatMap((id) => trackIdMap.get(id) ?? [])),
  );
}

/** A deleted playlist stays a source, so the template is never widened. */
function remapTemplate(
  template: RoundTemplate,
  trackIdMap: IdMap,
  playlistIdMap: IdMap,
): RoundTemplate {
  const playlistIds = template.sources.playlists.map(
    (id) => playlistIdMap.get(id) ?? id,
  );
  return {
    ...template,
    breakTrackIds: remapTrackIds(template.breakTrackIds, trackIdMap),
    sources: {
      ...template.sources,
      playlists: Array.from(new Set(playlistIds)),
    },
  };
}

/** The item of a deleted track keeps its id, which matches no track. */
function remapLogEntry(entry: LogEntry, trackIdMap: IdMap): LogEntry {
  return {
    ...entry,
    items: entry.items.map((item) => ({
      ...item,
      trackId: item.trackId && (trackIdMap.get(item.trackId) ?? item.trackId),
    })),
  };
}

function planSettings(store: AppStore, backup: Backup): Partial<Settings> {
  const localSettings = store.get(editedSettingsAtom);
  return Object.fromEntries(
    Object.entries(backup.settings).filter(([key]) => !(key in localSettings)),
  );
}

function planTargetBpms(store: AppStore, backup: Backup): [DanceId, number][] {
  const dances = store.get(dancesAtom);
  return DANCE_IDS.flatMap((danceId): [DanceId, number][] => {
    const defaultBpm = DEFAULT_DANCES[danceId].targetBpm;
    const backupBpm = backup.targetBpms[danceId] ?? defaultBpm;
    const isLocalDefault = dances[danceId].targetBpm === defaultBpm;
    return isLocalDefault && backupBpm !== defaultBpm
      ? [[danceId, backupBpm]]
      : [];
  });
}

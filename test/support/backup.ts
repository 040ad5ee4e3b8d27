import { encodeBackup } from "@/lib/backup/encode-backup";
import { previewRestore, restoreBackup } from "@/lib/backup/restore";
import { dancesAtom } from "@/lib/dances/dance-store";
import { playlistsAtom } from "@/lib/library/playlist-store";
import { tracksAtom, tracksByIdAtom } from "@/lib/library/track-store";
import { mapLogEntries } from "@/lib/log/log-queries";
import { templatesAtom } from "@/lib/rounds/template-store";
import { editedSettingsAtom } from "@/lib/settings/settings-store";
import type { FakeServices } from "@/test/fakes/fake-services";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import { buildLogEntry, buildLogItem } from "@/test/support/log-builders";
import {
  createTestContext,
  type StoredData,
  type TestContext,
} from "@/test/support/test-context";

/** Two tracks, and one of each record that refers to them. */
export const LINKED_DATA = {
  tracks: [
    buildTrack({ id: "waltz", title: "Valčík 舞曲", rating: 4 }),
    buildTrack({ id: "applause", danceId: null }),
  ],
  playlists: [{ id: "playlist", name: "Favorites", trackIds: ["waltz"] }],
  templates: [
    buildTemplate({
      id: "template",
      breakTrackIds: ["applause"],
      sources: { playlists: ["playlist"], albums: [], genres: [] },
    }),
  ],
  logEntries: [
    buildLogEntry({ id: "entry", items: [buildLogItem({ trackId: "waltz" })] }),
  ],
} satisfies StoredData;

/** Returns the backup that a device with `data` writes. */
export async function createBackupText(data: StoredData = LINKED_DATA) {
  return encodeBackup(await createTestContext(data));
}

/** Makes the picker return a file with `content`. */
export function selectBackupFile(
  { filePicker }: FakeServices,
  content: string | Uint8Array,
) {
  filePicker.backupFile = filePicker.createFile(
    "final-six-backup.json",
    Buffer.from(content),
  );
  return filePicker.backupFile;
}

export async function restoreFromText(context: TestContext, text: string) {
  selectBackupFile(context.services, text);
  const { backup } = await previewRestore(context);
  return restoreBackup(context, backup);
}

/**
 * Returns the user's data without what differs between devices: each track id
 * is replaced by the track's MD5, and file paths are left out.
 */
export async function readPortableData(context: TestContext) {
  const { store } = context;
  const getMd5 = (id) => store.get(tracksByIdAtom).get(id)?.md5 ?? id;
  const sortById = (records) =>
    records.sort((first, second) => (first.id < second.id ? -1 : 1));
  return {
    tracks: sortById(
      store
        .get(tracksAtom)
        .map(({ fileUri, ...track }) => ({ ...track, id: track.md5 })),
    ),
    playlists: sortById(
      store.get(playlistsAtom).map((playlist) => ({
        ...playlist,
        trackIds: playlist.trackIds.map(getMd5),
      })),
    ),
    templates: sortById(
      store.get(templatesAtom).map((template) => ({
        ...template,
        breakTrackIds: template.breakTrackIds.map(getMd5),
      })),
    ),
    logEntries: await mapLogEntries(context, {}, (entry) => ({
      ...entry,
      items: entry.items.map((item) => ({
        ...item,
        trackId: getMd5(item.trackId),
      })),
    })),
    settings: store.get(editedSettingsAtom),
    dances: store.get(dancesAtom),
  };
}

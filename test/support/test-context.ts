import type { AppContext } from "@/lib/app-context";
import { createAppContext } from "@/lib/create-app-context";
import { writePlaylists, type Playlist } from "@/lib/library/playlist-store";
import type { Track } from "@/lib/library/track";
import { ensureLibraryLoaded, writeTracks } from "@/lib/library/track-store";
import type { LogEntry } from "@/lib/log/log-entry";
import { writeLogEntries } from "@/lib/log/log-store";
import type { RoundTemplate } from "@/lib/rounds/template";
import { writeTemplates } from "@/lib/rounds/template-store";
import {
  createFakeServices,
  type FakeServices,
} from "@/test/fakes/fake-services";

export type StoredData = {
  tracks?: Track[];
  playlists?: Playlist[];
  templates?: RoundTemplate[];
  logEntries?: LogEntry[];
};

export type TestContext = AppContext & { services: FakeServices };

/** Launches the app's logic on a simulated device, with `data` stored. */
export async function createTestContext(
  data: StoredData = {},
  services = createFakeServices(),
): Promise<TestContext> {
  const context = { ...(await createAppContext(services)), services };
  await ensureLibraryLoaded(context);
  await storeData(context, data);
  return context;
}

/** Launches again on the same device, with nothing in memory. */
export function relaunchContext({ services }: TestContext) {
  return createTestContext({}, services);
}

async function storeData(
  { database, services, store }: TestContext,
  { tracks = [], playlists = [], templates = [], logEntries = [] }: StoredData,
) {
  for (const track of tracks.filter(({ isMissing }) => !isMissing)) {
    services.fileStore.files.set(track.fileUri, Buffer.from(track.id));
    services.audioSystem.durationsSecByUri.set(
      await services.fileStore.resolveUri(track.fileUri),
      track.durationSec,
    );
  }
  await database.runTransaction(async (transaction) => {
    await writeTracks(store, transaction, tracks);
    await writeLogEntries(store, transaction, logEntries);
    await writePlaylists(store, transaction, playlists);
    await writeTemplates(store, transaction, templates);
  });
}

import { createStore } from "jotai/vanilla";

import type { AppContext } from "@/lib/app-context";
import { loadDances } from "@/lib/dances/dance-store";
import { openDatabase } from "@/lib/database/database";
import { loadPlaylists } from "@/lib/library/playlist-store";
import { loadLock } from "@/lib/lock/lock-store";
import { loadRecentTracks } from "@/lib/playback/recent-tracks";
import { loadTemplates } from "@/lib/rounds/template-store";
import type { AppServices } from "@/lib/services";
import { loadSettings } from "@/lib/settings/settings-store";
import { TEMPORARY_DIRECTORY } from "@/lib/storage-paths";

/** Opens the database and loads what the first screen needs. */
export async function createAppContext(
  services: AppServices,
): Promise<AppContext> {
  // First, because it frees space that a database on a full disk may need.
  await services.fileStore.deleteDirectory(TEMPORARY_DIRECTORY);
  const database = await openDatabase(await services.openSqlDriver());
  const context = { services, database, store: createStore() };
  try {
    await loadDances(context);
    await loadSettings(context);
    await loadTemplates(context);
    await loadPlaylists(context);
    await loadRecentTracks(context);
    await loadLock(context);
  } catch (error) {
    await database.close();
    throw error;
  }
  return context;
}

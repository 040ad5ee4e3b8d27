import {
  generateId,
  generateName,
  generateTracks,
} from "@/dev/generated-library/generate-tracks";
import { createLogItem } from "@/dev/sample-library/sample-log";
import { chooseItem, createSeededRandom } from "@/dev/seeded-random";
import type { AppContext } from "@/lib/app-context";
import { DANCE_STYLES } from "@/lib/dances/catalog";
import { writePlaylists, type Playlist } from "@/lib/library/playlist-store";
import type { Track } from "@/lib/library/track";
import { ensureLibraryLoaded, writeTracks } from "@/lib/library/track-store";
import type { LogEntry } from "@/lib/log/log-entry";
import { writeLogEntries } from "@/lib/log/log-store";
import { createDefaultTemplate } from "@/lib/rounds/default-template";
import { buildRoundSchedule } from "@/lib/rounds/schedule";
import type { RoundTemplate } from "@/lib/rounds/template";
import { writeTemplates } from "@/lib/rounds/template-store";
import type { RandomSource } from "@/lib/services";

const PLAYLIST_COUNT = 20;
const TRACKS_PER_LOG_ENTRY = 3;
const LOG_INTERVAL_MS = 5 * 3600 * 1000;
const LOG_ENTRY_DURATION_MS = 20 * 60 * 1000;

/** A playlist holds up to a tenth of the library. */
function generatePlaylist(random: RandomSource, tracks: Track[]): Playlist {
  const share = random.getFraction() / 10;
  return {
    id: generateId(random),
    name: generateName(random),
    trackIds: tracks
      .filter(() => random.getFraction() < share)
      .map(({ id }) => id),
  };
}

/** The ids are "generated-0" to "generated-9". The odd ones use every filter. */
function generateTemplates(
  random: RandomSource,
  tracks: Track[],
  playlists: Playlist[],
): RoundTemplate[] {
  const filters = {
    minRating: 2,
    tempoTolerancePct: 5,
    breakTrackIds: tracks.slice(0, 3).map(({ id }) => id),
    sources: {
      playlists: playlists.slice(0, 5).map(({ id }) => id),
      albums: [...new Set(tracks.slice(0, 10).map(({ album }) => album))],
      genres: ["Ballroom", "Latin"],
    },
  };
  return Array.from({ length: 10 }, (_, index) => ({
    ...createDefaultTemplate(
      index < 2 ? "standard" : chooseItem(random, DANCE_STYLES),
      {
        id: `generated-${index}`,
        createdAt: new Date(2026, 0, 31 - index).toISOString(),
      },
    ),
    ...(index % 2 === 1 && filters),
    name: `Final ${index + 1}`,
    roundCount: 1 + (index % 3),
  }));
}

function generateLogEntry(
  random: RandomSource,
  template: RoundTemplate,
  tracks: Track[],
  startMs: number,
): LogEntry {
  return {
    id: generateId(random),
    templateName: template.name,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + LOG_ENTRY_DURATION_MS).toISOString(),
    status: "completed",
    items: buildRoundSchedule(template)
      .filter(({ kind }) => kind === "dance")
      .map(({ dance }) => createLogItem(dance, chooseItem(random, tracks))),
  };
}

/**
 * Fills an empty app with `trackCount` tracks without audio, 20 playlists, ten
 * rounds and one log entry for every three tracks.
 */
export async function seedGeneratedLibrary(
  context: AppContext,
  trackCount: number,
): Promise<void> {
  const { database, services, store } = context;
  const random = createSeededRandom(trackCount);
  const tracks = generateTracks(random, trackCount);
  const playlists = Array.from({ length: PLAYLIST_COUNT }, () =>
    generatePlaylist(random, tracks),
  );
  const templates = generateTemplates(random, tracks, playlists);
  const logEntries = Array.from(
    { length: trackCount / TRACKS_PER_LOG_ENTRY },
    (_, index) =>
      generateLogEntry(
        random,
        chooseItem(random, templates),
        tracks,
        services.clock.getEpochMs() - (index + 1) * LOG_INTERVAL_MS,
      ),
  );
  await ensureLibraryLoaded(context);
  await database.runTransaction(async (transaction) => {
    await writeTracks(store, transaction, tracks);
    await writeLogEntries(store, transaction, logEntries);
    await writePlaylists(store, transaction, playlists);
    await writeTemplates(store, transaction, templates);
  });
}

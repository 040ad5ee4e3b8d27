import { createSynthesizer } from "@/dev/sample-library/instruments";
import { renderTrack } from "@/dev/sample-library/render-track";
import { createSampleLog } from "@/dev/sample-library/sample-log";
import { createSampleRounds } from "@/dev/sample-library/sample-rounds";
import {
  BREAK_JINGLE_TITLE,
  SAMPLE_TRACKS,
} from "@/dev/sample-library/sample-tracks";
import { createSeededRandom } from "@/dev/seeded-random";
import type { AppContext } from "@/lib/app-context";
import { importAudioFiles } from "@/lib/library/import/import-audio-files";
import { createPlaylist } from "@/lib/library/playlist-actions";
import type { Track } from "@/lib/library/track";
import { assignDance } from "@/lib/library/track-edits";
import { tracksAtom } from "@/lib/library/track-store";
import { writeLogEntries } from "@/lib/log/log-store";
import { writeTemplates } from "@/lib/rounds/template-store";
import type { SourceFile } from "@/lib/services";

/** Stores `bytes` at a path of the file store. */
export type BytesWriter = (
  path: string,
  bytes: Uint8Array<ArrayBuffer>,
) => Promise<void>;

const PLAYLIST_FILTERS: Record<string, (track: Track) => boolean> = {
  "Competition favorites": ({ rating }) => rating >= 4,
  "Latin practice": ({ danceId }) => danceId?.startsWith("latin") ?? false,
  "Slow and steady": ({ bpm }) => bpm !== null && bpm <= 100,
};

/** Each file is rendered when the import copies it. */
function createSourceFiles(writeBytes: BytesWriter): SourceFile[] {
  const synthesizer = createSynthesizer();
  const random = createSeededRandom(1);
  return SAMPLE_TRACKS.map((track) => ({
    kind: "file",
    name: track.fileName,
    sizeBytes: null,
    copyTo: (path) => writeBytes(path, renderTrack(synthesizer, track, random)),
  }));
}

async function importSampleTracks(
  context: AppContext,
  writeBytes: BytesWriter,
): Promise<void> {
  const report = await importAudioFiles(context, createSourceFiles(writeBytes));
  const tracks = context.store.get(tracksAtom);
  for (const { fileName, danceId } of SAMPLE_TRACKS) {
    const track = tracks.find(({ sourcePath }) => sourcePath === fileName);
    if (!track) {
      throw new Error(`The sample "${fileName}" was not imported.`, {
        cause: report.failureMessage ?? undefined,
      });
    }
    if (track.danceId !== danceId || track.needsDanceReview) {
      await assignDance(context, [track.id], danceId);
    }
  }
}

function selectTrackIds(
  { store }: AppContext,
  isIncluded: (track: Track) => boolean,
): string[] {
  return store
    .get(tracksAtom)
    .filter(isIncluded)
    .map(({ id }) => id);
}

function writeRoundsAndLog(context: AppContext): Promise<void> {
  const { database, services, store } = context;
  const now = new Date(services.clock.getEpochMs());
  const breakTrackIds = selectTrackIds(
    context,
    ({ title }) => title === BREAK_JINGLE_TITLE,
  );
  return database.runTransaction(async (transaction) => {
    for (const template of createSampleRounds(now, breakTrackIds)) {
      const entries = createSampleLog(context, template, now);
      const lastUsedAt = entries[0]?.startedAt ?? null;
      await writeTemplates(store, transaction, [{ ...template, lastUsedAt }]);
      await writeLogEntries(store, transaction, entries);
    }
  });
}

/** Fills an empty app with sample tracks, playlists, rounds and log entries. */
export async function seedSamples(
  context: AppContext,
  writeBytes: BytesWriter,
): Promise<void> {
  await importSampleTracks(context, writeBytes);
  for (const [name, isIncluded] of Object.entries(PLAYLIST_FILTERS)) {
    await createPlaylist(context, name, selectTrackIds(context, isIncluded));
  }
  await writeRoundsAndLog(context);
}

import { statSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import SqliteConnection from "better-sqlite3";
import { createStore } from "jotai/vanilla";

import { analyzeTrack } from "@/lib/analysis/analyze-track";
import { createLoudnessMeter } from "@/lib/analysis/loudness-meter";
import type { AppContext } from "@/lib/app-context";
import { loadDances } from "@/lib/dances/dance-store";
import { openDatabase } from "@/lib/database/database";
import { importAudioFiles } from "@/lib/library/import/import-audio-files";
import { createTagReader } from "@/lib/library/import/tag-reader";
import { tracksAtom, tracksByIdAtom } from "@/lib/library/track-store";
import {
  AUDIO_FORMATS,
  type AppServices,
  type AudioDecoder,
} from "@/lib/services";
import { systemClock } from "@/lib/system-clock";
import {
  describeFile,
  type FileDescription,
} from "@/scripts/inspect-import/describe-file";
import {
  createLinkedFileStore,
  type LinkedFileStore,
} from "@/scripts/inspect-import/linked-file-store";
import { createSourceDirectory } from "@/scripts/inspect-import/source-directory";
import { nodeCrypto } from "@/scripts/node-services/crypto";
import { createNodeSqlDriver } from "@/scripts/node-services/sql-driver";

async function createInspectionContext(
  fileStore: LinkedFileStore,
  audioDecoder: AudioDecoder,
): Promise<AppContext> {
  // There is no screen to keep responsive.
  const clock = { ...systemClock, yieldToEventLoop: async () => undefined };
  const services = {
    fileStore,
    audioDecoder,
    clock,
    crypto: nodeCrypto,
    tagReader: createTagReader(fileStore),
    loudnessMeter: createLoudnessMeter(clock),
    // A current iPhone plays all of them.
    playableFormats: AUDIO_FORMATS,
  };
  const driver = createNodeSqlDriver(new SqliteConnection(":memory:"));
  const context = {
    // The import and the analysis use no other service.
    services: services as unknown as AppServices,
    database: await openDatabase(driver),
    store: createStore(),
  };
  await loadDances(context);
  return context;
}

/** Keeps one decoder process busy on each core. */
async function analyzeAllTracks(context: AppContext): Promise<void> {
  const sharedIterator = context.store.get(tracksAtom).values();
  await Promise.all(
    Array.from({ length: availableParallelism() }, async () => {
      for (const track of sharedIterator) {
        await analyzeTrack(
          context,
          track,
          context.services.clock.yieldToEventLoop,
        );
      }
    }),
  );
}

/** Imports and analyzes a directory tree into a database in memory. */
export async function inspectDirectory(
  directoryPath: string,
  audioDecoder: AudioDecoder,
): Promise<FileDescription[]> {
  if (!statSync(directoryPath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`"${directoryPath}" is not a directory.`);
  }
  const fileStore = createLinkedFileStore();
  const context = await createInspectionContext(fileStore, audioDecoder);
  const report = await importAudioFiles(context, [
    createSourceDirectory(fileStore, path.resolve(directoryPath)),
  ]);
  if (report.failureMessage !== null) {
    throw new Error(report.failureMessage);
  }
  await analyzeAllTracks(context);
  await context.database.close();
  const tracksById = context.store.get(tracksByIdAtom);
  return report.results.map((result) => describeFile(result, tracksById));
}

import type { AppContext } from "@/lib/app-context";
import { adoptDancesFromDuplicates } from "@/lib/library/import/duplicate-dances";
import type { Rejection } from "@/lib/library/import/rejection";
import { saveBatch } from "@/lib/library/import/save-batch";
import type { ScannedFile } from "@/lib/library/import/scan-sources";
import { stageFile, type StagedFile } from "@/lib/library/import/stage-file";
import { createContentKey } from "@/lib/library/track";
import { tracksByIdAtom } from "@/lib/library/track-store";

const MAX_BATCH_DURATION_MS = 3000;
const MIN_BATCH_SIZE = 25;
/**
 * Publishing a batch copies the track map. Batches that grow with the library
 * keep the total cost linear in the number of files.
 */
const BATCH_SIZE_PER_LIBRARY_TRACK = 1 / 8;

export type FileResult =
  | Rejection
  | {
      status: "imported" | "relinked" | "duplicate";
      sourcePath: string;
      trackId: string;
    };

export type BatchImporter = {
  /** The results of the files whose batch has been saved. */
  savedResults: readonly FileResult[];
  /** Adds the file to the current batch, and saves that when it is due. */
  importFile(scannedFile: ScannedFile): Promise<void>;
  flushBatch(): Promise<void>;
};

type Batch = {
  stagedFiles: Map<string, StagedFile>;
  results: FileResult[];
  maxSize: number;
  deadlineMs: number;
};

function createBatch({ services, store }: AppContext): Batch {
  const trackCount = store.get(tracksByIdAtom).size;
  return {
    stagedFiles: new Map(),
    results: [],
    maxSize: Math.max(
      MIN_BATCH_SIZE,
      trackCount * BATCH_SIZE_PER_LIBRARY_TRACK,
    ),
    deadlineMs: services.clock.getMonotonicMs() + MAX_BATCH_DURATION_MS,
  };
}

export function createBatchImporter(context: AppContext): BatchImporter {
  const savedResults: FileResult[] = [];
  let batch = createBatch(context);

  async function flushBatch(): Promise<void> {
    const { stagedFiles, results } = batch;
    batch = createBatch(context);
    if (stagedFiles.size > 0) {
      await saveBatch(context, [...stagedFiles.values()]);
    }
    results.forEach((result) => savedResults.push(result));
    await adoptDancesFromDuplicates(context, results);
  }

  async function importFile(scannedFile: ScannedFile): Promise<void> {
    const { stagedFiles, results, maxSize, deadlineMs } = batch;
    const result = await stageFile(context, scannedFile, stagedFiles);
    if ("track" in result) {
      const { status, sourcePath, track } = result;
      stagedFiles.set(createContentKey(track), result);
      results.push({ status, sourcePath, trackId: track.id });
    } else {
      results.push(result);
    }
    const nowMs = context.services.clock.getMonotonicMs();
    if (stagedFiles.size >= maxSize || nowMs >= deadlineMs) {
      await flushBatch();
    }
  }

  return { savedResults, importFile, flushBatch };
}

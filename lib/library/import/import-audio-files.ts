import type { AppContext } from "@/lib/app-context";
import { describeError } from "@/lib/errors";
import type { RejectionCause } from "@/lib/library/import/rejection";
import { saveBatch } from "@/lib/library/import/save-batch";
import {
  scanSources,
  type ScannedFile,
} from "@/lib/library/import/scan-sources";
import {
  createContentKey,
  stageFile,
  type StagedFile,
} from "@/lib/library/import/stage-file";
import { ensureLibraryLoaded, tracksByIdAtom } from "@/lib/library/track-store";
import type { SourceEntry } from "@/lib/services";
import { createTimeSlicer } from "@/lib/time-slice";

const MAX_BATCH_DURATION_MS = 3000;
const MIN_BATCH_SIZE = 25;
/**
 * Publishing a batch copies the track map. Batches that grow with the library
 * keep the total cost linear in the number of files.
 */
const BATCH_SIZE_PER_LIBRARY_TRACK = 1 / 8;

export type FileResult = { sourcePath: string } & (
  | { status: "imported" | "relinked" | "duplicate"; trackId: string }
  | { status: "rejected"; cause: RejectionCause }
);

export type ImportReport = {
  results: FileResult[];
  /** The files that a cancel or a failure left without a result. */
  remainingCount: number;
  /** The user's text for what stopped the import, such as a full disk. */
  failureMessage: string | null;
};

export type ImportProgress =
  | { step: "scanning"; fileCount: number }
  | { step: "copying"; fileCount: number; doneCount: number; fileName: string };

export type ImportOptions = {
  onProgress?(progress: ImportProgress): void;
  /** Polled between files. What is done by then is kept. */
  isCancelled?(): boolean;
};

/** Imports from the start of `files` until a batch is due, and saves it. */
async function importBatch(
  context: AppContext,
  files: Iterator<ScannedFile>,
  results: FileResult[],
  beforeFile: (file: ScannedFile) => Promise<boolean>,
): Promise<boolean> {
  const { clock } = context.services;
  const deadlineMs = clock.getMonotonicMs() + MAX_BATCH_DURATION_MS;
  const maxSize = Math.max(
    MIN_BATCH_SIZE,
    context.store.get(tracksByIdAtom).size * BATCH_SIZE_PER_LIBRARY_TRACK,
  );
  const stagedFiles = new Map<string, StagedFile>();
  const batchResults: FileResult[] = [];
  try {
    while (stagedFiles.size < maxSize && clock.getMonotonicMs() < deadlineMs) {
      const { value: file, done } = files.next();
      if (done || !(await beforeFile(file))) {
        return false;
      }
      const result = await stageFile(context, file, stagedFiles);
      if ("track" in result) {
        const { status, sourcePath, track } = result;
        stagedFiles.set(createContentKey(track), result);
        batchResults.push({ status, sourcePath, trackId: track.id });
      } else {
        batchResults.push(result);
      }
    }
    return true;
  } finally {
    // Also after a full disk, so that the files copied before it are kept.
    if (stagedFiles.size > 0) {
      await saveBatch(context, [...stagedFiles.values()]);
    }
    batchResults.forEach((result) => results.push(result));
  }
}

/**
 * Copies the audio files of `sources` into the library. It rejects only before
 * the first copy; a later failure ends the import and is part of the report.
 */
export async function importAudioFiles(
  context: AppContext,
  sources: readonly SourceEntry[],
  { onProgress, isCancelled }: ImportOptions = {},
): Promise<ImportReport> {
  const yieldIfSliceExpired = createTimeSlicer(context.services.clock);
  async function reportProgress(progress: ImportProgress): Promise<boolean> {
    onProgress?.(progress);
    await yieldIfSliceExpired();
    return !isCancelled?.();
  }

  await ensureLibraryLoaded(context);
  const { files, rejections } = await scanSources(sources, (fileCount) =>
    reportProgress({ step: "scanning", fileCount }),
  );

  const results: FileResult[] = [];
  const fileIterator = files.values();
  let doneCount = 0;
  const beforeFile = ({ file }: ScannedFile): Promise<boolean> =>
    reportProgress({
      step: "copying",
      fileCount: files.length,
      doneCount: doneCount++,
      fileName: file.name,
    });
  let failureMessage = null;
  try {
    let hasMoreFiles = true;
    while (hasMoreFiles) {
      hasMoreFiles = await importBatch(
        context,
        fileIterator,
        results,
        beforeFile,
      );
    }
  } catch (error) {
    failureMessage = describeError(error);
  }
  return {
    results: [
      ...results,
      ...rejections.map((item) => ({ status: "rejected" as const, ...item })),
    ],
    remainingCount: files.length - results.length,
    failureMessage,
  };
}

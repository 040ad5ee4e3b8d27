import type { AppContext } from "@/lib/app-context";
import { describeError } from "@/lib/errors";
import {
  createBatchImporter,
  type FileResult,
} from "@/lib/library/import/batch-importer";
import { scanSources } from "@/lib/library/import/scan-sources";
import { ensureLibraryLoaded } from "@/lib/library/track-store";
import type { SourceEntry } from "@/lib/services";
import { createTimeSlicer } from "@/lib/time-slice";

export type ImportReport = {
  results: FileResult[];
  /** The files that a cancel or a failure left without a result. */
  remainingCount: number;
  isCancelled: boolean;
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

/**
 * Copies the audio files of `sources` into the library. It rejects only before
 * the first copy; a later failure ends the import and is part of the report.
 */
export async function importAudioFiles(
  context: AppContext,
  sources: readonly SourceEntry[],
  { onProgress, isCancelled = () => false }: ImportOptions = {},
): Promise<ImportReport> {
  const yieldIfSliceExpired = createTimeSlicer(context.services.clock);
  async function reportProgress(progress: ImportProgress): Promise<boolean> {
    onProgress?.(progress);
    await yieldIfSliceExpired();
    return !isCancelled();
  }

  await ensureLibraryLoaded(context);
  const scan = await scanSources(sources, (fileCount) =>
    reportProgress({ step: "scanning", fileCount }),
  );
  if (isCancelled()) {
    return {
      results: [],
      remainingCount: 0,
      isCancelled: true,
      failureMessage: null,
    };
  }

  const importer = createBatchImporter(context);
  const fileCount = scan.files.length;
  let failureMessage = null;
  try {
    try {
      for (const [doneCount, scannedFile] of scan.files.entries()) {
        const fileName = scannedFile.file.name;
        if (
          !(await reportProgress({
            step: "copying",
            fileCount,
            doneCount,
            fileName,
          }))
        ) {
          break;
        }
        await importer.importFile(scannedFile);
      }
    } finally {
      // Also after a full disk, so that the files copied before it are kept.
      await importer.flushBatch();
    }
  } catch (error) {
    failureMessage = describeError(error);
  }
  const remainingCount = fileCount - importer.savedResults.length;
  return {
    results: [...importer.savedResults, ...scan.rejections],
    remainingCount,
    isCancelled: remainingCount > 0 && isCancelled(),
    failureMessage,
  };
}

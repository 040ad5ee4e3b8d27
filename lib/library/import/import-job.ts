/** The one import that the user started. It outlives the screen that did. */
import { atom } from "jotai/vanilla";

import type { AppContext, AppStore } from "@/lib/app-context";
import {
  importAudioFiles,
  type ImportProgress,
  type ImportReport,
} from "@/lib/library/import/import-audio-files";
import { requireUnlock } from "@/lib/lock/lock-guard";
import { keepUnlockDuring } from "@/lib/lock/unlock-expiry";
import type { FilePicker, SourceEntry } from "@/lib/services";

export type SourceKind = "files" | "directory";

export type ImportJob =
  | { state: "idle" | "picking" }
  | { state: "running"; progress: ImportProgress; isCancelling: boolean }
  | { state: "finished"; report: ImportReport };

/** Each update renders, and files can finish faster than anyone reads. */
const PROGRESS_INTERVAL_MS = 100;

export const importJobAtom = atom<ImportJob>({ state: "idle" });

export function getProgressFraction(progress: ImportProgress): number {
  return progress.step === "copying"
    ? progress.doneCount / progress.fileCount
    : 0;
}

async function pickSources(
  filePicker: FilePicker,
  kind: SourceKind,
): Promise<SourceEntry[]> {
  if (kind === "files") {
    return filePicker.pickAudioFiles();
  }
  const directory = await filePicker.pickDirectory();
  return directory ? [directory] : [];
}

function isCancelling(store: AppStore): boolean {
  const job = store.get(importJobAtom);
  return job.state === "running" && job.isCancelling;
}

async function runImport(
  context: AppContext,
  sources: SourceEntry[],
): Promise<ImportReport> {
  const { services, store } = context;
  let lastUpdateMs = -Infinity;
  let lastStep: ImportProgress["step"] | null = null;
  function publishProgress(progress: ImportProgress): void {
    const nowMs = services.clock.getMonotonicMs();
    if (
      progress.step !== lastStep ||
      nowMs - lastUpdateMs >= PROGRESS_INTERVAL_MS
    ) {
      lastUpdateMs = nowMs;
      lastStep = progress.step;
      store.set(importJobAtom, {
        state: "running",
        progress,
        isCancelling: isCancelling(store),
      });
    }
  }
  publishProgress({ step: "scanning", fileCount: 0 });
  // Both systems suspend the import when the screen locks.
  services.display.setKeepAwake(true, "import");
  try {
    return await importAudioFiles(context, sources, {
      onProgress: publishProgress,
      isCancelled: () => isCancelling(store),
    });
  } finally {
    services.display.setKeepAwake(false, "import");
  }
}

/**
 * Opens the system's picker and imports the selection. Does nothing while
 * another import is being picked or is running.
 */
export async function startImport(
  context: AppContext,
  kind: SourceKind,
): Promise<void> {
  const { services, store } = context;
  await requireUnlock(context, "libraryEditing");
  const { state } = store.get(importJobAtom);
  if (state === "picking" || state === "running") {
    return;
  }
  store.set(importJobAtom, { state: "picking" });
  let finalJob: ImportJob = { state: "idle" };
  try {
    const sources = await keepUnlockDuring(store, () =>
      pickSources(services.filePicker, kind),
    );
    if (sources.length > 0) {
      finalJob = {
        state: "finished",
        report: await runImport(context, sources),
      };
    }
  } finally {
    store.set(importJobAtom, finalJob);
  }
}

/** The import ends after the current file and keeps what is done. */
export function cancelImport(store: AppStore): void {
  store.set(importJobAtom, (job) =>
    job.state === "running" ? { ...job, isCancelling: true } : job,
  );
}

export function dismissImportReport(store: AppStore): void {
  store.set(importJobAtom, (job) =>
    job.state === "finished" ? { state: "idle" } : job,
  );
}

import { atom } from "jotai";

import { useAction, type Action } from "@/components/hooks/use-action";
import type { AppContext } from "@/lib/app-context";
import { importJobAtom } from "@/lib/library/import/import-job";
import { requireUnlock } from "@/lib/lock/lock-guard";

/** The user can hide the sheet while the import goes on. */
export const isImportSheetOpenAtom = atom(false);

async function openImportSheet(context: AppContext): Promise<void> {
  if (context.store.get(importJobAtom).state === "idle") {
    await requireUnlock(context, "libraryEditing");
  }
  context.store.set(isImportSheetOpenAtom, true);
}

/** `run` opens the choice of a directory or files, or the running import's progress. */
export function useImport(): Action<[]> {
  return useAction(openImportSheet);
}

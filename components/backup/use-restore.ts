import { useState } from "react";

import { useAction } from "@/components/hooks/use-action";
import type { AppContext } from "@/lib/app-context";
import type { Backup } from "@/lib/backup/backup-format";
import {
  previewRestore,
  restoreBackup,
  type RestoreCounts,
} from "@/lib/backup/restore";
import { ActionCancelledError, describeError } from "@/lib/errors";

export type RestoreStep =
  | { name: "preview"; backup: Backup; counts: RestoreCounts }
  | { name: "done"; counts: RestoreCounts }
  | { name: "failed"; message: string };

export type Restore = {
  /** `null` until a file has been read. */
  step: RestoreStep | null;
  isRunning: boolean;
  chooseFile(): void;
  confirm(backup: Backup): void;
  close(): void;
};

type StepTask = (context: AppContext) => Promise<RestoreStep | null>;

export function useRestore(): Restore {
  const [step, setStep] = useState<RestoreStep | null>(null);
  const { run, isRunning } = useAction(async (context, task: StepTask) => {
    try {
      setStep(await task(context));
    } catch (error) {
      // A cancelled keypad leaves the preview open.
      if (!(error instanceof ActionCancelledError)) {
        setStep({ name: "failed", message: describeError(error) });
      }
    }
  });
  return {
    step,
    isRunning,
    chooseFile: () =>
      run(async (context) => {
        setStep(null);
        const preview = await previewRestore(context);
        return preview && { name: "preview", ...preview };
      }),
    confirm: (backup) =>
      run(async (context) => ({
        name: "done",
        counts: await restoreBackup(context, backup),
      })),
    close() {
      // A running transaction cannot be cancelled, so its sheet stays.
      if (!isRunning) {
        setStep(null);
      }
    },
  };
}

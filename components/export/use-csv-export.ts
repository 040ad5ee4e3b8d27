import { useState } from "react";

import { useAction } from "@/components/hooks/use-action";
import {
  emailExport,
  shareExport,
  type ExportKind,
} from "@/lib/export/export-actions";

export type CsvExport = {
  email(): void;
  share(): void;
  isRunning: boolean;
  isNoMailSheetOpen: boolean;
  closeNoMailSheet(): void;
};

/** Render a `NoMailSheet` with the result. */
export function useCsvExport(kind: ExportKind): CsvExport {
  const [isNoMailSheetOpen, setIsNoMailSheetOpen] = useState(false);
  const { run, isRunning } = useAction(
    async (context, channel: "email" | "share") => {
      setIsNoMailSheetOpen(false);
      if (channel === "share") {
        await shareExport(context, kind);
      } else if ((await emailExport(context, kind)) === "noMailAccount") {
        setIsNoMailSheetOpen(true);
      }
    },
  );
  return {
    email: () => run("email"),
    share: () => run("share"),
    isRunning,
    isNoMailSheetOpen,
    closeNoMailSheet: () => setIsNoMailSheetOpen(false),
  };
}

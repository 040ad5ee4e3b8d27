import { usePathname } from "expo-router";
import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import { useAppContext } from "@/components/hooks/use-app-context";
import ImportProgressSheet from "@/components/import/ImportProgressSheet";
import ImportReportSheet from "@/components/import/ImportReportSheet";
import ImportSourceSheet from "@/components/import/ImportSourceSheet";
import { isImportSheetOpenAtom } from "@/components/import/use-import";
import {
  cancelImport,
  dismissImportReport,
  importJobAtom,
  startImport,
} from "@/lib/library/import/import-job";

/** The report of a hidden import waits for these, so it never covers a round. */
const REPORT_PATHNAMES = ["/", "/library"];

/** Shows the sheet for the import's current state, over any screen. */
export default function ImportHost(): ReactNode {
  const { store } = useAppContext();
  const job = useAtomValue(importJobAtom);
  const [isOpen, setIsOpen] = useAtom(isImportSheetOpenAtom);
  const pathname = usePathname();
  const start = useAction(startImport);

  if (job.state === "finished") {
    return (
      (isOpen || REPORT_PATHNAMES.includes(pathname)) && (
        <ImportReportSheet
          report={job.report}
          onClose={() => {
            setIsOpen(false);
            dismissImportReport(store);
          }}
          onChooseAgain={() => {
            setIsOpen(true);
            dismissImportReport(store);
          }}
        />
      )
    );
  }
  if (!isOpen) {
    return null;
  }
  return job.state === "running" ? (
    <ImportProgressSheet
      progress={job.progress}
      isCancelling={job.isCancelling}
      onCancel={() => cancelImport(store)}
      onHide={() => setIsOpen(false)}
    />
  ) : (
    <ImportSourceSheet
      isPicking={job.state === "picking"}
      onChoose={start.run}
      onClose={() => setIsOpen(false)}
    />
  );
}

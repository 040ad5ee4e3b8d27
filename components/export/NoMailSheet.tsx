import type { ReactNode } from "react";

import type { CsvExport } from "@/components/export/use-csv-export";
import ConfirmSheet from "@/components/ui/ConfirmSheet";

/** Offers the share sheet after `csvExport` found no mail account. */
export default function NoMailSheet({
  csvExport,
}: {
  csvExport: CsvExport;
}): ReactNode {
  return (
    csvExport.isNoMailSheetOpen && (
      <ConfirmSheet
        title="No mail set up"
        message="This device has no mail account. You can send the file with another app, or save it."
        confirmLabel="Share"
        onConfirm={csvExport.share}
        onCancel={csvExport.closeNoMailSheet}
      />
    )
  );
}

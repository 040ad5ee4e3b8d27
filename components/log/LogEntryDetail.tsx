import { router } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";

import DanceList from "@/components/log/DanceList";
import DeleteLogSheet from "@/components/log/DeleteLogSheet";
import LogEntryCard from "@/components/log/LogEntryCard";
import PendingQueryView from "@/components/log/PendingQueryView";
import { useLogQuery } from "@/components/log/use-log-query";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import type { AppContext } from "@/lib/app-context";
import { deleteLogEntry } from "@/lib/log/log-actions";
import { formatFullDate } from "@/lib/log/log-labels";
import { readLogEntry } from "@/lib/log/log-queries";

type LogEntryDetailProps = { entryId: string; onDeleted?(): void };

/** The content of the entry's screen, and of the detail pane on a tablet. */
export default function LogEntryDetail({
  entryId,
  onDeleted,
}: LogEntryDetailProps): ReactNode {
  const query = useLogQuery(
    useCallback(
      (context: AppContext) => readLogEntry(context, entryId),
      [entryId],
    ),
  );
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  if (query.status !== "ready") {
    return <PendingQueryView query={query} />;
  }
  const entry = query.data;
  if (entry === null) {
    return (
      <StateView
        artwork="history"
        title="Entry not found"
        message="This entry is no longer in the log."
      >
        <Button label="Open the log" onPress={() => router.dismissTo("/log")} />
      </StateView>
    );
  }
  return (
    <>
      <DanceList
        key={entry.id}
        items={entry.items}
        header={
          <LogEntryCard
            entry={entry}
            onDelete={() => setIsDeleteSheetOpen(true)}
          />
        }
      />
      {isDeleteSheetOpen && (
        <DeleteLogSheet
          title="Delete this entry?"
          message={`“${entry.templateName}” of ${formatFullDate(entry.startedAt)} will be deleted from the log for good.`}
          onDelete={async (context) => {
            await deleteLogEntry(context, entry.id);
            onDeleted?.();
          }}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}

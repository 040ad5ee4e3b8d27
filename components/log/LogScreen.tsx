import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import DeleteLogSheet from "@/components/log/DeleteLogSheet";
import LogEntryDetail from "@/components/log/LogEntryDetail";
import LogList from "@/components/log/LogList";
import PendingQueryView from "@/components/log/PendingQueryView";
import { useLogOverview } from "@/components/log/use-log-overview";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import SplitView from "@/components/ui/SplitView";
import StateView from "@/components/ui/StateView";
import { deleteAllLogEntries } from "@/lib/log/log-actions";

export default function LogScreen(): ReactNode {
  const query = useLogOverview();
  const isWideLayout = useIsWideLayout();
  const [chosenEntryId, setChosenEntryId] = useState<string>();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const days = query.status === "ready" ? query.data.days : [];
  const isChosenEntryListed = days.some(({ summaries }) =>
    summaries.some(({ id }) => id === chosenEntryId),
  );
  const selectedEntryId = isChosenEntryListed
    ? chosenEntryId
    : days[0]?.summaries[0]?.id;

  function openEntry(entryId: string): void {
    setChosenEntryId(entryId);
    if (!isWideLayout) {
      router.navigate({ pathname: "/log/[entryId]", params: { entryId } });
    }
  }

  function renderContent(): ReactNode {
    if (query.status !== "ready") {
      return <PendingQueryView query={query} />;
    }
    if (days.length === 0) {
      return <EmptyLog />;
    }
    return (
      <LogList
        overview={query.data}
        selectedEntryId={isWideLayout ? selectedEntryId : undefined}
        onOpenEntry={openEntry}
      />
    );
  }

  return (
    <Screen isTab>
      <SplitView
        detail={
          selectedEntryId === undefined ? null : (
            <LogEntryDetail entryId={selectedEntryId} />
          )
        }
      >
        <ScreenHeader title="Log" leading="logo">
          {days.length > 0 && (
            <IconButton
              symbol="delete"
              label="Delete all entries"
              onPress={() => setIsDeleteSheetOpen(true)}
            />
          )}
        </ScreenHeader>
        {renderContent()}
      </SplitView>
      {isDeleteSheetOpen && (
        <DeleteLogSheet
          title="Delete the whole log?"
          message="Every entry will be deleted for good. Your saved rounds and your music stay."
          onDelete={deleteAllLogEntries}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

function EmptyLog(): ReactNode {
  return (
    <StateView
      artwork="history"
      title="Nothing danced yet"
      message="Each final you start is listed here, with its dances, its music and your time on the floor."
    >
      <Button label="Choose a round" onPress={() => router.navigate("/")} />
    </StateView>
  );
}

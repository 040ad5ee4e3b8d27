import { router } from "expo-router";
import type { ReactNode } from "react";

import LogEntryDetail from "@/components/log/LogEntryDetail";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";

export default function LogEntryScreen({
  entryId,
}: {
  entryId: string;
}): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Log entry" leading="back" />
      <LogEntryDetail
        entryId={entryId}
        onDeleted={() => router.dismissTo("/log")}
      />
    </Screen>
  );
}

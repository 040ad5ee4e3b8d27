import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import HomeEmptyState from "@/components/rounds/home/HomeEmptyState";
import TemplateDetail from "@/components/rounds/home/TemplateDetail";
import TemplateList from "@/components/rounds/home/TemplateList";
import { useTemplateCommands } from "@/components/rounds/home/use-template-commands";
import IconButton from "@/components/ui/IconButton";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import SplitView from "@/components/ui/SplitView";
import { detailTemplateAtom } from "@/lib/rounds/template-list";

export default function HomeScreen(): ReactNode {
  const detailTemplate = useAtomValue(detailTemplateAtom);
  const { commands, sheets } = useTemplateCommands();
  return (
    <Screen isTab>
      <SplitView
        detail={
          detailTemplate && (
            <TemplateDetail template={detailTemplate} commands={commands} />
          )
        }
      >
        <ScreenHeader title="Final Six" leading="logo">
          <IconButton symbol="add" label="New round" onPress={openNewRound} />
        </ScreenHeader>
        {detailTemplate ? (
          <TemplateList commands={commands} />
        ) : (
          <HomeEmptyState onCreate={openNewRound} />
        )}
      </SplitView>
      {sheets}
    </Screen>
  );
}

function openNewRound(): void {
  router.navigate("/rounds/new");
}

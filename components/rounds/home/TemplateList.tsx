import { useAtom, useAtomValue } from "jotai";
import { useRef, type ReactNode } from "react";
import { type ScrollView, View, type LayoutChangeEvent } from "react-native";

import { useAppContext } from "@/components/hooks/use-app-context";
import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import LibraryNotice from "@/components/rounds/home/LibraryNotice";
import TemplateActions from "@/components/rounds/home/TemplateActions";
import TemplateCard from "@/components/rounds/home/TemplateCard";
import type { TemplateCommands } from "@/components/rounds/home/use-template-commands";
import ScreenContent from "@/components/ui/ScreenContent";
import { dancesWithoutMusicAtom } from "@/lib/rounds/music-availability";
import {
  detailTemplateAtom,
  selectedTemplateIdAtom,
  sortedTemplatesAtom,
} from "@/lib/rounds/template-list";
import { formatLastUsed } from "@/lib/rounds/template-summary";
import { SPACING } from "@/lib/theme";

export default function TemplateList({
  commands,
}: {
  commands: TemplateCommands;
}): ReactNode {
  const { services } = useAppContext();
  const templates = useAtomValue(sortedTemplatesAtom);
  const dancesWithoutMusic = useAtomValue(dancesWithoutMusicAtom);
  const detailTemplate = useAtomValue(detailTemplateAtom);
  const [selectedId, setSelectedId] = useAtom(selectedTemplateIdAtom);
  const isWideLayout = useIsWideLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  /** Scrolls only as far as it takes to show the selected card's actions. */
  function revealCard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { offset, height } = viewportRef.current;
    const minOffset = layout.y + layout.height + SPACING.md - height;
    if (layout.y + layout.height / 2 < offset) {
      scrollViewRef.current?.scrollTo({ y: layout.y - SPACING.md });
    } else if (height > 0 && offset < minOffset) {
      scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    }
  }

  return (
    <ScreenContent
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
    >
      {templates.map((template) => (
        <View
          key={template.id}
          onLayout={(event) => template.id === selectedId && revealCard(event)}
        >
          <TemplateCard
            template={template}
            lastUsedText={formatLastUsed(
              template.lastUsedAt,
              services.clock.getEpochMs(),
            )}
            danceIdsWithoutMusic={dancesWithoutMusic.get(template.id) ?? []}
            isSelected={
              isWideLayout
                ? template === detailTemplate
                : template.id === selectedId
            }
            actions={
              !isWideLayout &&
              template.id === selectedId && (
                <TemplateActions template={template} commands={commands} />
              )
            }
            onSelect={() => setSelectedId(template.id)}
            onDelete={() => {
              setSelectedId(template.id);
              commands.requestDeletion(template);
            }}
          />
        </View>
      ))}
      <LibraryNotice />
    </ScreenContent>
  );
}

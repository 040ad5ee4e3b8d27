import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import { useAppContext } from "@/components/hooks/use-app-context";
import AddDanceSheet from "@/components/rounds/editor/AddDanceSheet";
import DanceEntryRow from "@/components/rounds/editor/DanceEntryRow";
import DanceEntrySheet from "@/components/rounds/editor/DanceEntrySheet";
import type { DanceEntries } from "@/components/rounds/editor/use-dance-entries";
import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import {
  RevealViewContext,
  type ListScroll,
} from "@/components/rounds/editor/use-list-scroll";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import SectionLabel from "@/components/ui/SectionLabel";
import type { DanceMusic } from "@/lib/rounds/dance-music";
import { TEMPLATE_LIMITS } from "@/lib/rounds/template";
import { CENTERED_COLUMN, SPACING } from "@/lib/theme";

/** The drag gesture must lose to scrolling, except while a row is lifted. */
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };

type DanceListProps = {
  listScroll: ListScroll;
  danceEntries: DanceEntries;
  assessment: readonly DanceMusic[] | null;
  header: ReactElement;
  footer: ReactElement;
};

/**
 * The editor's one scrolling list, with the other fields as its header and
 * footer: the nestable draggable list cannot measure on React Native 0.86.
 */
export default function DanceList({
  listScroll: { listRef, viewportRef, recordOffset, revealView },
  danceEntries,
  assessment,
  header,
  footer,
}: DanceListProps): ReactNode {
  const { haptics } = useAppContext().services;
  const template = useEditedTemplate();
  const [isDragging, setIsDragging] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [openKey, setOpenKey] = useState<number | null>(null);
  const { entries, error } = danceEntries;
  const openEntry = entries.find(({ key }) => key === openKey);
  const isFull = entries.length >= TEMPLATE_LIMITS.danceCount.max;

  function dropEntry(fromIndex: number, toIndex: number): void {
    haptics.playEffect("drop");
    setIsDragging(false);
    danceEntries.moveEntry(fromIndex, toIndex);
  }

  /** The list leaves its drag state fully only when its keys change. */
  function cancelDrag(index: number): void {
    setIsDragging(false);
    danceEntries.renewEntryKey(index);
  }

  return (
    <RevealViewContext value={revealView}>
      <View ref={viewportRef} collapsable={false} style={styles.container}>
        <DraggableFlatList
          ref={listRef}
          data={entries}
          keyExtractor={({ key }) => `dance-${key}`}
          activationDistance={
            isDragging
              ? ACTIVATION_DISTANCES.dragging
              : ACTIVATION_DISTANCES.idle
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          containerStyle={styles.container}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {header}
              <SectionLabel
                title={
                  isFull ? `Dances · maximum of ${entries.length}` : "Dances"
                }
                trailing={
                  <Button
                    label="Add dance"
                    variant="text"
                    isDisabled={isFull}
                    onPress={() => setIsAdding(true)}
                    style={styles.addButton}
                  />
                }
              />
              {error !== undefined && (
                <Banner tone="error" icon="alert-circle-outline" text={error} />
              )}
            </View>
          }
          ListFooterComponent={<View style={styles.footer}>{footer}</View>}
          renderItem={({ item, drag, isActive }) => (
            <DanceEntryRow
              entry={item}
              danceEntries={danceEntries}
              templateStyle={template.style}
              music={assessment?.find(
                ({ danceId }) => danceId === item.danceId,
              )}
              isDragged={isActive}
              onDragStart={drag}
              onDragCancel={() => cancelDrag(entries.indexOf(item))}
              onPress={() => setOpenKey(item.key)}
            />
          )}
          onScrollOffsetChange={recordOffset}
          onDragBegin={() => {
            haptics.playEffect("tap");
            setIsDragging(true);
          }}
          onDragEnd={({ from, to }) =>
            from === to ? cancelDrag(from) : dropEntry(from, to)
          }
        />
      </View>
      {isAdding && (
        <AddDanceSheet
          template={template}
          onPick={(danceId) => {
            setIsAdding(false);
            danceEntries.addEntry(danceId);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
      {openEntry && (
        <DanceEntrySheet
          entry={openEntry}
          danceEntries={danceEntries}
          template={template}
          onClose={() => setOpenKey(null)}
        />
      )}
    </RevealViewContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.md,
  },
  header: { paddingTop: SPACING.md },
  addButton: { paddingHorizontal: SPACING.sm },
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
});

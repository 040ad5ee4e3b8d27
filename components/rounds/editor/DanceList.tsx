import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";

import { useAppContext } from "@/components/hooks/use-app-context";
import AddDanceSheet from "@/components/rounds/editor/AddDanceSheet";
import DanceEntryRow from "@/components/rounds/editor/DanceEntryRow";
import DanceEntrySheet from "@/components/rounds/editor/DanceEntrySheet";
import type {
  DanceEntries,
  DanceEntry,
} from "@/components/rounds/editor/use-dance-entries";
import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import SectionLabel from "@/components/ui/SectionLabel";
import type { DanceMusic } from "@/lib/rounds/music-availability";
import { TEMPLATE_LIMITS } from "@/lib/rounds/template";
import { MAX_CONTENT_WIDTH, SPACING } from "@/lib/theme";

/** Above the platforms' scroll thresholds, so that scrolling wins elsewhere. */
const DRAG_ACTIVATION_DISTANCE = 16;

type DanceListProps = {
  listRef: Ref<FlatList<DanceEntry>>;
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
  listRef,
  danceEntries,
  assessment,
  header,
  footer,
}: DanceListProps): ReactNode {
  const { haptics } = useAppContext().services;
  const template = useEditedTemplate();
  const [isAdding, setIsAdding] = useState(false);
  const [openKey, setOpenKey] = useState<number | null>(null);
  const { entries, error } = danceEntries;
  const openEntry = entries.find(({ key }) => key === openKey);
  const isFull = entries.length >= TEMPLATE_LIMITS.danceCount.max;

  return (
    <>
      <DraggableFlatList
        ref={listRef}
        data={entries}
        keyExtractor={({ key }) => `dance-${key}`}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        containerStyle={styles.container}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SectionLabel
              title={
                isFull ? `Dances · ${entries.length} is the most` : "Dances"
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
            music={assessment?.find(({ danceId }) => danceId === item.danceId)}
            isDragged={isActive}
            onDragStart={drag}
            onPress={() => setOpenKey(item.key)}
          />
        )}
        onDragBegin={() => haptics.playEffect("tap")}
        onDragEnd={({ from, to }) => {
          haptics.playEffect("drop");
          danceEntries.moveEntry(from, to);
        }}
      />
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
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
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

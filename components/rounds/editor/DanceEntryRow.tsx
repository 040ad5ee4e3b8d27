import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import DragHandle from "@/components/rounds/editor/DragHandle";
import {
  listMoves,
  type DanceEntries,
  type DanceEntry,
} from "@/components/rounds/editor/use-dance-entries";
import DanceTile from "@/components/ui/DanceTile";
import IconButton from "@/components/ui/IconButton";
import Row from "@/components/ui/Row";
import RowGroupItem from "@/components/ui/RowGroupItem";
import Touchable from "@/components/ui/Touchable";
import type { DanceStyle } from "@/lib/dances/catalog";
import {
  describeDanceMusic,
  formatDanceLength,
  formatDanceNameInStyle,
} from "@/lib/rounds/dance-summary";
import type { DanceMusic } from "@/lib/rounds/dance-music";
import { joinSummaryParts } from "@/lib/rounds/template-summary";
import { SPACING } from "@/lib/theme";

type DanceEntryRowProps = {
  entry: DanceEntry;
  danceEntries: DanceEntries;
  templateStyle: DanceStyle;
  music: DanceMusic | undefined;
  isDragged: boolean;
  onDragStart(): void;
  onDragCancel(): void;
  onPress(): void;
};

export default function DanceEntryRow({
  entry,
  danceEntries,
  templateStyle,
  music,
  isDragged,
  onDragStart,
  onDragCancel,
  onPress,
}: DanceEntryRowProps): ReactNode {
  const colors = useColors();
  const { entries } = danceEntries;
  const index = entries.indexOf(entry);
  const name = formatDanceNameInStyle(entry.danceId, templateStyle);
  const details = joinSummaryParts([
    describeDanceMusic(music),
    entry.length !== null && formatDanceLength(entry.length),
  ]);
  const moves = listMoves(index, entries.length).filter(
    ({ isPossible }) => isPossible,
  );

  function runMove(actionName: string): void {
    const move = moves.find((candidate) => candidate.name === actionName);
    if (move) {
      danceEntries.moveEntry(index, move.toIndex);
    }
  }

  return (
    <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
      <View
        style={[
          styles.row,
          isDragged && { backgroundColor: colors.primaryContainer },
        ]}
      >
        <Touchable
          aria-label={`${name}, ${details}`}
          accessibilityHint="Changes this dance’s length"
          accessibilityActions={moves}
          onAccessibilityAction={({ nativeEvent }) =>
            runMove(nativeEvent.actionName)
          }
          onPress={onPress}
          onLongPress={onDragStart}
          style={styles.main}
        >
          <View style={styles.mainContent}>
            <Row
              title={name}
              subtitle={details}
              subtitleColor={music?.trackCount === 0 ? "warning" : undefined}
              leading={<DanceTile danceId={entry.danceId} />}
            />
          </View>
        </Touchable>
        <IconButton
          icon="close"
          variant="plain"
          label={`Remove ${name}`}
          onPress={() => danceEntries.removeEntry(index)}
        />
        <DragHandle
          testID={`drag-handle-${index}`}
          onDragStart={onDragStart}
          onDragCancel={onDragCancel}
        />
      </View>
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: { flex: 1 },
  mainContent: { marginRight: -SPACING.lg },
});

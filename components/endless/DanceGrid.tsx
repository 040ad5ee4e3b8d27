import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import DanceCard from "@/components/endless/DanceCard";
import SectionLabel from "@/components/ui/SectionLabel";
import {
  getStyleDanceIds,
  STYLE_NAMES,
  type DanceId,
  type DanceStyle,
} from "@/lib/dances/catalog";
import { clamp } from "@/lib/math";
import { SPACING } from "@/lib/theme";

/** The longest word of a dance name, at a font scale of 1. */
const MAX_WORD_WIDTH = 70;
const CELL_PADDING_WIDTH = 30;
const MAX_COLUMN_COUNT = 5;

type DanceGridProps = {
  danceStyle: DanceStyle;
  onPlay(danceId: DanceId): void;
};

export default function DanceGrid({
  danceStyle,
  onPlay,
}: DanceGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(
    Math.floor(width / (MAX_WORD_WIDTH * fontScale + CELL_PADDING_WIDTH)),
    1,
    MAX_COLUMN_COUNT,
  );
  return (
    <View>
      <SectionLabel title={STYLE_NAMES[danceStyle].full} />
      <View style={styles.grid}>
        {getStyleDanceIds(danceStyle).map((danceId) => (
          <View
            key={danceId}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <DanceCard danceId={danceId} onPress={() => onPlay(danceId)} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});

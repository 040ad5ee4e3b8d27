import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import { useIsLargeText } from "@/components/hooks/use-is-large-text";
import AppText from "@/components/ui/AppText";
import DanceTile from "@/components/ui/DanceTile";
import SectionLabel from "@/components/ui/SectionLabel";
import Touchable from "@/components/ui/Touchable";
import {
  DANCE_STYLES,
  DEFAULT_DANCES,
  formatDanceName,
  getStyleDanceIds,
  STYLE_NAMES,
  type DanceId,
} from "@/lib/dances/catalog";
import { RADIUS, SPACING } from "@/lib/theme";

/** At a font scale of 1, the window width that fits five names in a row. */
const MIN_FIVE_COLUMN_WIDTH = 360;

type DanceGridProps = {
  selectedId?: DanceId | null;
  onSelect(danceId: DanceId): void;
};

/** Every dance as a tile, one style in a row. */
export default function DanceGrid({
  selectedId,
  onSelect,
}: DanceGridProps): ReactNode {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const normalColumnCount = width / fontScale >= MIN_FIVE_COLUMN_WIDTH ? 5 : 3;
  const columnCount = useIsLargeText() ? 2 : normalColumnCount;
  return (
    <View role="radiogroup" aria-label="Dance">
      {DANCE_STYLES.map((style) => (
        <View key={style}>
          <SectionLabel title={STYLE_NAMES[style].full} />
          <View style={styles.cells}>
            {getStyleDanceIds(style).map((danceId) => (
              <Touchable
                key={danceId}
                role="radio"
                aria-label={formatDanceName(danceId)}
                aria-checked={danceId === selectedId}
                onPress={() => onSelect(danceId)}
                style={[
                  styles.cell,
                  { width: `${Math.floor(100 / columnCount)}%` },
                  danceId === selectedId && {
                    backgroundColor: colors.primaryContainer,
                    borderColor: colors.primary,
                  },
                ]}
              >
                <DanceTile danceId={danceId} size={44} />
                <AppText variant="caption" style={styles.name}>
                  {DEFAULT_DANCES[danceId].name}
                </AppText>
              </Touchable>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: "transparent",
  },
  name: { textAlign: "center" },
});

import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/lib/theme";

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width, which stack when text is large. */
export default function ButtonRow({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) =>
          button && (
            <View
              style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
            >
              {button}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.sm,
  },
  cell: { flexGrow: 1 },
});

import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/components/hooks/use-is-large-text";
import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import { CENTERED_COLUMN, SPACING } from "@/lib/theme";

const MAX_WIDE_CONTENT_WIDTH = 1080;

type ColumnContentProps = {
  header: ReactNode;
  firstColumn: ReactNode;
  secondColumn: ReactNode;
};

/** Scrolling cards in two columns on a wide screen, and otherwise in one. */
export default function ColumnContent({
  header,
  firstColumn,
  secondColumn,
}: ColumnContentProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isWide = useIsWideLayout() && !isLargeText;
  const columnStyle = [styles.stack, isWide && styles.wideColumn];
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, isWide && styles.wideContent]}
    >
      {header}
      <View style={isWide ? styles.columns : styles.stack}>
        <View style={columnStyle}>{firstColumn}</View>
        <View style={columnStyle}>{secondColumn}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CENTERED_COLUMN,
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  wideContent: {
    maxWidth: MAX_WIDE_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
  stack: { gap: SPACING.md },
  columns: { flexDirection: "row", gap: SPACING.lg },
  wideColumn: { flex: 1, minWidth: 0 },
});

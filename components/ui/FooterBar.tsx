import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import { CENTERED_COLUMN, SPACING } from "@/lib/theme";

/** A row of actions at the bottom of a screen or pane. */
export default function FooterBar({
  style,
  children,
}: Pick<ViewProps, "style" | "children">): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: {
    ...CENTERED_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
});

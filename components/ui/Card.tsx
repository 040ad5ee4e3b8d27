import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import { CARD_SHADOW, RADIUS, SPACING } from "@/lib/theme";

type CardProps = ViewProps & {
  /** Turn it off for rows that bring their own padding. */
  isPadded?: boolean;
};

export default function Card({
  isPadded = true,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
    overflow: "hidden",
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});

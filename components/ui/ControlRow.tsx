import type { ReactNode } from "react";
import { useWindowDimensions, StyleSheet, View } from "react-native";

import Row, { type RowProps } from "@/components/ui/Row";
import { SPACING } from "@/lib/theme";

/** At a font scale of 1, the window width that fits a title beside a stepper. */
const MIN_INLINE_WIDTH = 300;

type ControlRowProps = Omit<RowProps, "trailing"> & { children: ReactNode };

/** A row with a wide control, which moves below the title when text is large. */
export default function ControlRow({
  children,
  ...rowProps
}: ControlRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_INLINE_WIDTH) {
    return <Row {...rowProps} trailing={children} />;
  }
  return (
    <View>
      <Row {...rowProps} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: "flex-start",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});

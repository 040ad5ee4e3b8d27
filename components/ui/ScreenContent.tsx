import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

import { CENTERED_COLUMN, SPACING } from "@/lib/theme";

type ScreenContentProps = Pick<
  ScrollViewProps,
  "children" | "onLayout" | "onScroll" | "scrollEventThrottle"
> & { ref?: Ref<ScrollView> };

/** The scrolling column of cards below a header. */
export default function ScreenContent({
  children,
  ...scrollProps
}: ScreenContentProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CENTERED_COLUMN,
    gap: SPACING.md,
    padding: SPACING.md,
    paddingBottom: SPACING.xl,
  },
});

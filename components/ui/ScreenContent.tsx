import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING } from "@/lib/theme";

/** The scrolling column of cards below a header. */
export default function ScreenContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.md,
    padding: SPACING.md,
    paddingBottom: SPACING.xl,
  },
});

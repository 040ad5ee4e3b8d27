import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import StateCard, { type StateCardProps } from "@/components/ui/StateCard";
import { SPACING } from "@/lib/theme";

/** A `StateCard` centered in the rest of a screen or pane. */
export default function StateView(props: StateCardProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <StateCard {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.md },
});

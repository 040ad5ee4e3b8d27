import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import ButtonRow from "@/components/ui/ButtonRow";
import { SPACING } from "@/lib/theme";

/** The buttons below the list of a full-height sheet. */
export default function ListSheetFooter({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.footer}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", padding: SPACING.md },
});

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider as PaperDivider } from "react-native-paper";

import { SPACING } from "@/lib/theme";

export default function Divider(): ReactNode {
  return <PaperDivider bold style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: SPACING.lg },
});

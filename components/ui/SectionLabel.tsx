import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { SPACING } from "@/lib/theme";

type SectionLabelProps = { title: string; trailing?: ReactNode };

export default function SectionLabel({
  title,
  trailing,
}: SectionLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="sectionLabel" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
});

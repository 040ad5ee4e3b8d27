import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import RowGroup from "@/components/ui/RowGroup";
import SectionLabel from "@/components/ui/SectionLabel";
import { SPACING } from "@/lib/theme";

type SectionProps = { title: string; footnote?: string; children: ReactNode };

/** A labeled card of rows. */
export default function Section({
  title,
  footnote,
  children,
}: SectionProps): ReactNode {
  return (
    <View>
      <SectionLabel title={title} />
      <RowGroup>{children}</RowGroup>
      {footnote !== undefined && (
        <AppText variant="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import {
  REJECTION_MESSAGES,
  type Rejection,
} from "@/lib/library/import/rejection";
import { SPACING } from "@/lib/theme";

export default function RejectionRow({
  rejection: { sourcePath, cause },
}: {
  rejection: Rejection;
}): ReactNode {
  const nameIndex = sourcePath.lastIndexOf("/") + 1;
  return (
    <View accessible style={styles.row}>
      <Icon name="file-alert-outline" color="error" />
      <View style={styles.text}>
        <AppText variant="label">{sourcePath.slice(nameIndex)}</AppText>
        <AppText variant="secondary">{REJECTION_MESSAGES[cause]}</AppText>
        {nameIndex > 0 && (
          <AppText variant="secondary" numberOfLines={1} ellipsizeMode="head">
            In {sourcePath.slice(0, nameIndex - 1)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});

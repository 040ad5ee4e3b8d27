import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import type { LogEntry } from "@/lib/log/log-entry";
import { STATUS_LABELS } from "@/lib/log/log-labels";
import { SPACING } from "@/lib/theme";

const STATUS_STYLES = {
  completed: { icon: "check-circle", color: "success" },
  aborted: { icon: "stop-circle-outline", color: "warning" },
} as const;

export default function StatusLabel({
  status,
}: Pick<LogEntry, "status">): ReactNode {
  const { icon, color } = STATUS_STYLES[status];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color}>
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import { TONES, type Tone } from "@/components/ui/tones";
import { RADIUS, SPACING } from "@/lib/theme";

export default function Badge({
  label,
  tone = "info",
}: {
  label: string;
  tone?: Tone;
}): ReactNode {
  const colors = useColors();
  const { content, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="caption" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import Icon from "@/components/ui/Icon";
import { formatCount } from "@/lib/format";
import { RADIUS, SPACING } from "@/lib/theme";

type CodeDotsProps = { digitCount: number; hasError: boolean };

/** One dot per entered digit. It does not reveal the length of the code. */
export default function CodeDots({
  digitCount,
  hasError,
}: CodeDotsProps): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(digitCount, "digit")} entered`}
      style={styles.dots}
    >
      {digitCount === 0 && (
        <Icon
          name={hasError ? "lock-alert-outline" : "lock-outline"}
          size={32}
          color={hasError ? "error" : "primary"}
        />
      )}
      {Array.from({ length: digitCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor: colors.primary }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill },
});

import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import { RADIUS } from "@/lib/theme";

/** A decorative calendar leaf. The text beside it must label the date. */
export default function DateTile({ date }: { date: Date }): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
    >
      <AppText
        variant="sectionLabel"
        color="onPrimary"
        allowFontScaling={false}
        style={[styles.month, { backgroundColor: colors.primary }]}
      >
        {format(date, "MMM")}
      </AppText>
      <AppText
        variant="largeNumber"
        allowFontScaling={false}
        style={styles.day}
      >
        {date.getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 46, borderRadius: RADIUS.tile, overflow: "hidden" },
  month: { paddingVertical: 1, textAlign: "center" },
  day: { fontSize: 22, lineHeight: 28, textAlign: "center" },
});

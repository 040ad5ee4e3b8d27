import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { SPACING, type ColorName } from "@/lib/theme";

export type RowProps = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Cuts the title and the subtitle to one line each, for users' own text. */
  isSingleLine?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The layout of every list and form row. `PressableRow` makes it a control. */
export default function Row({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  isSingleLine = false,
  leading,
  trailing,
}: RowProps): ReactNode {
  const numberOfLines = isSingleLine ? 1 : undefined;
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText
          variant="rowTitle"
          color={titleColor}
          numberOfLines={numberOfLines}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="secondary"
            color={subtitleColor}
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1, paddingVertical: SPACING.xs + 2 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import Logo from "@/components/ui/Logo";
import { navigateBack } from "@/components/ui/navigate-back";
import { MAX_BAR_FONT_SCALE, HEADER_HEIGHT, SPACING } from "@/lib/theme";

type ScreenHeaderProps = {
  title: string;
  /** Tabs show the logo; "close" leaves a mode such as multi-select. */
  leading: "logo" | "back" | "close";
  onLeadingPress?(): void;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
};

export default function ScreenHeader({
  title,
  leading,
  onLeadingPress = navigateBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      {leading === "logo" ? (
        <View style={styles.logo}>
          <Logo size={28} />
        </View>
      ) : (
        <IconButton
          symbol={leading}
          variant="plain"
          label={leading === "back" ? "Back" : "Close"}
          onPress={onLeadingPress}
        />
      )}
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: HEADER_HEIGHT,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
  },
  logo: { paddingHorizontal: SPACING.md },
  title: { flex: 1, paddingRight: SPACING.sm },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});

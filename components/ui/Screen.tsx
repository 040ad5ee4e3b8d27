import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/components/hooks/use-colors";
import { useIsShortLayout } from "@/components/hooks/use-is-short-layout";
import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import FooterBar from "@/components/ui/FooterBar";

type ScreenProps = {
  /** The tab bar or the rail already covers one of the safe-area insets. */
  isTab?: boolean;
  /** Continues a colored header behind the status bar. */
  statusBarColor?: string;
  /** A bar that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The root of every screen: keeps it clear of safe areas and the keyboard. */
export default function Screen({
  isTab = false,
  statusBarColor,
  footer,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isShortLayout = useIsShortLayout();
  const isWideLayout = useIsWideLayout();
  const bottomInset = isTab && !isWideLayout ? 0 : insets.bottom;
  const sideInsets = {
    paddingLeft: isTab && isWideLayout ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android draws edge to edge, so it does not resize for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      // In a short window, a raised footer would cover the focused field.
      enabled={!(footer && isShortLayout)}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={{ height: insets.top, backgroundColor: statusBarColor }} />
      <View
        style={[
          styles.fill,
          sideInsets,
          { paddingBottom: footer ? 0 : bottomInset },
        ]}
      >
        {children}
      </View>
      {Boolean(footer) && (
        <FooterBar style={[sideInsets, { paddingBottom: bottomInset }]}>
          {footer}
        </FooterBar>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

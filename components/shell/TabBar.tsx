import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import SymbolIcon, { type SymbolName } from "@/components/ui/SymbolIcon";
import Touchable from "@/components/ui/Touchable";
import { RADIUS, SPACING } from "@/lib/theme";

const TABS: readonly {
  routeName: string;
  label: string;
  symbol: SymbolName;
}[] = [
  { routeName: "index", label: "Rounds", symbol: "rounds" },
  { routeName: "library", label: "Library", symbol: "library" },
  { routeName: "endless", label: "Endless", symbol: "endless" },
  { routeName: "log", label: "Log", symbol: "log" },
  { routeName: "settings", label: "Settings", symbol: "settings" },
];

type TabBarProps = BottomTabBarProps & { isRail: boolean };

/** The bottom tab bar, or the navigation rail of a wide layout. */
export default function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: TabBarProps): ReactNode {
  const colors = useColors();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[
        isRail ? styles.rail : styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingLeft: insets.left,
          paddingRight: isRail ? 0 : insets.right,
          paddingTop: isRail ? insets.top + SPACING.sm : 0,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ routeName, label, symbol }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? "primary" : "textMuted";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <View
              style={[
                styles.indicator,
                isActive && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <SymbolIcon name={symbol} color={color} />
            </View>
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADIUS.button,
  },
  barTab: { flex: 1, height: 62 },
  railTab: { flexShrink: 1, width: 84, height: 72 },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
});

import {
  DefaultTheme,
  ThemeProvider,
  type Theme,
} from "expo-router/react-navigation";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import {
  configureFonts,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from "react-native-paper";

import { ColorsContext } from "@/components/hooks/use-colors";
import { DARK_COLORS, FONTS, LIGHT_COLORS, type Colors } from "@/lib/theme";

/** Feeds the tokens of the system's color scheme to the app, Paper and the router. */
export default function ThemeProviders({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const colors = useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);
  const routerTheme = useMemo(() => createRouterTheme(colors), [colors]);
  return (
    <ThemeProvider value={routerTheme}>
      <StatusBar style="auto" />
      <ColorsContext value={colors}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ColorsContext>
    </ThemeProvider>
  );
}

function createPaperTheme(colors: Colors): MD3Theme {
  return {
    ...MD3LightTheme,
    dark: colors === DARK_COLORS,
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.regular,
        fontWeight: "normal",
        letterSpacing: 0,
      },
    }),
    colors: {
      ...MD3LightTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.textMuted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      outline: colors.controlBorder,
      outlineVariant: colors.divider,
      error: colors.error,
      errorContainer: colors.errorContainer,
      backdrop: colors.scrim,
    },
  };
}

function createRouterTheme(colors: Colors): Theme {
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}

import { hideAsync } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import AppProviders from "@/components/shell/AppProviders";
import FailureScreen from "@/components/shell/FailureScreen";
import RootStack from "@/components/shell/RootStack";
import ThemeProviders from "@/components/shell/ThemeProviders";
import { useAppFonts } from "@/components/shell/use-app-fonts";
import { useAppLaunch } from "@/components/shell/use-app-launch";
import Screen from "@/components/ui/Screen";
import StateView from "@/components/ui/StateView";

export default function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  const { status, retryLaunch } = useAppLaunch();
  const isLaunchOver = areFontsReady && status.state !== "launching";

  useEffect(() => {
    if (isLaunchOver) {
      void hideAsync();
    }
  }, [isLaunchOver]);

  if (!areFontsReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeProviders>
        {status.state === "launching" && (
          <Screen>
            <StateView artwork="spinner" title="Opening your library" />
          </Screen>
        )}
        {status.state === "failed" && (
          <FailureScreen
            title="Your library can't be opened"
            error={status.error}
            onRetry={retryLaunch}
          />
        )}
        {status.state === "ready" && (
          <AppProviders context={status.context}>
            <RootStack />
          </AppProviders>
        )}
      </ThemeProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

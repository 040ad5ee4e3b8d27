import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { openSheetIdsAtom } from "@/components/ui/sheet-state";

// A swipe to the right must not leave a player.
const PLAYER_OPTIONS = { gestureEnabled: false, animation: "fade" } as const;

export default function RootStack(): ReactNode {
  const isBehindSheet = useAtomValue(openSheetIdsAtom).length > 0;
  return (
    // Android would otherwise flatten this view and remount the stack.
    <View collapsable={false} aria-hidden={isBehindSheet} style={styles.stack}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="playback" options={PLAYER_OPTIONS} />
        <Stack.Screen name="endless-playback" options={PLAYER_OPTIONS} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
});

import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { openSheetIdsAtom } from "@/components/ui/sheet-state";

export default function RootStack(): ReactNode {
  const isBehindSheet = useAtomValue(openSheetIdsAtom).length > 0;
  return (
    // Android would otherwise flatten this view and remount the stack.
    <View collapsable={false} aria-hidden={isBehindSheet} style={styles.stack}>
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
});

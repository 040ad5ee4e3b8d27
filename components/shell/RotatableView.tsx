import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

/** Set from Playback on iPhones with Face ID, which never turn upside down. */
export const isViewRotatedAtom = atom(false);

/** Rotates screens and sheets together by 180 degrees, safe areas included. */
export default function RotatableView({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const isRotated = useAtomValue(isViewRotatedAtom);
  const insets = useSafeAreaInsets();
  const { top, right, bottom, left } = insets;
  return (
    <View
      testID="rotatable-view"
      collapsable={false}
      style={[styles.view, isRotated && styles.rotated]}
    >
      <SafeAreaInsetsContext
        value={
          isRotated
            ? { top: bottom, right: left, bottom: top, left: right }
            : insets
        }
      >
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  rotated: { transform: [{ rotate: "180deg" }] },
});

import { useAtom } from "jotai";
import { useEffect, useId, useLayoutEffect, type ReactNode } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";

import { useAndroidBack } from "@/components/hooks/use-android-back";
import { useColors } from "@/components/hooks/use-colors";
import {
  IsInSheetContext,
  openSheetIdsAtom,
} from "@/components/ui/sheet-state";
import { TRANSITION_DURATION_MS } from "@/lib/theme";

type SheetOverlayProps = {
  label: string;
  onClose(): void;
  children: ReactNode;
};

/**
 * The modal layer of a sheet. It is a portal, not a native modal, because iOS
 * presents one native modal at a time and the lock's keypad opens over sheets.
 */
export default function SheetOverlay({
  label,
  onClose,
  children,
}: SheetOverlayProps): ReactNode {
  const colors = useColors();
  const sheetId = useId();
  const [openSheetIds, setOpenSheetIds] = useAtom(openSheetIdsAtom);
  const isCovered = openSheetIds.slice(0, -1).includes(sheetId);

  useAndroidBack(onClose);
  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setOpenSheetIds]);
  // A layout effect runs before the portal mounts an input that takes focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={styles.overlay}
      >
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
        </Animated.View>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: "hidden" },
});

import { useFocusEffect } from "expo-router";
import { useAtomValue } from "jotai";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppContext } from "@/components/hooks/use-app-context";
import { LOCKED_TITLES } from "@/components/lock/scope-text";
import Button from "@/components/ui/Button";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import StateView from "@/components/ui/StateView";
import {
  lockedScopesAtom,
  requireUnlock,
  type LockScope,
} from "@/lib/lock/lock-guard";
import { showError } from "@/lib/messages";

type LockGuardProps = {
  area: LockScope;
  /** A whole screen, with its header. */
  children: ReactNode;
};

/**
 * Mounts `children` after the first unlock. When the unlock ends they are
 * hidden and stay mounted, so that leaving the app loses no unsaved edit.
 */
export default function LockGuard({
  area,
  children,
}: LockGuardProps): ReactNode {
  const context = useAppContext();
  const isLocked = useAtomValue(lockedScopesAtom).includes(area);
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  const openKeypad = useCallback(() => {
    requireUnlock(context, area).catch((error: unknown) =>
      showError(context.store, error),
    );
  }, [context, area]);
  useFocusEffect(openKeypad);

  return (
    <>
      {wasUnlocked && (
        <View style={isLocked ? styles.hidden : styles.visible}>
          {children}
        </View>
      )}
      {isLocked && (
        <Screen>
          <ScreenHeader title="Locked" leading="back" />
          <StateView
            artwork="lock-outline"
            title={LOCKED_TITLES[area]}
            message="You can still start rounds without the code."
          >
            <Button label="Enter code" icon="dialpad" onPress={openKeypad} />
          </StateView>
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: "none" },
});

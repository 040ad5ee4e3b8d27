import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { RADIUS, SPACING } from "@/lib/theme";

type RecoveryCodeViewProps = { recoveryCode: string; onDone(): void };

export default function RecoveryCodeView({
  recoveryCode,
  onDone,
}: RecoveryCodeViewProps): ReactNode {
  const colors = useColors();
  return (
    <StateView
      artwork="key-outline"
      title="Your recovery code"
      message="Write it down now: it is shown only once. If you forget your code, this removes the lock."
    >
      <View style={[styles.box, { backgroundColor: colors.background }]}>
        <AppText selectable variant="largeNumber" style={styles.code}>
          {recoveryCode}
        </AppText>
      </View>
      <Button label="I wrote it down" onPress={onDone} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACING.sm, borderRadius: RADIUS.button },
  code: { fontSize: 28, lineHeight: 44, letterSpacing: 1, textAlign: "center" },
});

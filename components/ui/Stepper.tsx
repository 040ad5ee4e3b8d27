import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import Touchable from "@/components/ui/Touchable";
import { clamp } from "@/lib/math";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/lib/theme";

export type StepperProps = {
  /** Names the buttons: "Decrease <label>", "Increase <label>", "Type <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
  /** Makes the value a button, for typing it instead. */
  onValuePress?(): void;
};

export default function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  onValuePress,
}: StepperProps): ReactNode {
  const colors = useColors();
  const valueText = (
    <AppText variant="rowTitle" aria-live="polite" style={styles.valueText}>
      {formatValue(value)}
    </AppText>
  );
  return (
    <View style={[styles.stepper, { backgroundColor: colors.background }]}>
      <IconButton
        icon="minus"
        variant="text"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(clamp(value - step, min, max))}
      />
      {onValuePress ? (
        <Touchable
          aria-label={`Type ${label}, now ${formatValue(value)}`}
          onPress={onValuePress}
          style={styles.value}
        >
          {valueText}
        </Touchable>
      ) : (
        <View style={styles.value}>{valueText}</View>
      )}
      <IconButton
        icon="plus"
        variant="text"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(clamp(value + step, min, max))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.button,
  },
  value: {
    justifyContent: "center",
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
  valueText: { textAlign: "center", fontVariant: ["tabular-nums"] },
});

import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import Touchable from "@/components/ui/Touchable";
import { DISABLED_OPACITY, RADIUS, SPACING } from "@/lib/theme";

const DIGIT_ROWS = ["123", "456", "789"];
const TALL_WINDOW_MIN_HEIGHT = 700;

type KeypadProps = {
  submitLabel: string;
  isDisabled: boolean;
  isEmpty: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onSubmit(): void;
};

export default function Keypad({
  submitLabel,
  isDisabled,
  isEmpty,
  onDigit,
  onDelete,
  onSubmit,
}: KeypadProps): ReactNode {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const keyStyle = [
    styles.key,
    { height: height >= TALL_WINDOW_MIN_HEIGHT ? 64 : 54 },
  ];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[
          keyStyle,
          { backgroundColor: colors.primaryContainer },
          isDisabled && styles.disabled,
        ]}
      >
        <AppText
          variant="largeNumber"
          maxFontSizeMultiplier={1.3}
          style={styles.digit}
        >
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <IconButton
          icon="backspace-outline"
          variant="plain"
          label="Delete last digit"
          isDisabled={isDisabled || isEmpty}
          onPress={onDelete}
          style={keyStyle}
        />
        {renderDigitKey("0")}
        <IconButton
          icon="check-bold"
          variant="primary"
          label={submitLabel}
          isDisabled={isDisabled || isEmpty}
          onPress={onSubmit}
          style={keyStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 360,
    gap: SPACING.sm,
  },
  row: { flexDirection: "row", gap: SPACING.sm },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
  digit: { fontSize: 30, lineHeight: 36 },
  disabled: { opacity: DISABLED_OPACITY },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import Row, { type RowProps } from "@/components/ui/Row";
import Touchable from "@/components/ui/Touchable";
import { SPACING } from "@/lib/theme";

type SwitchRowProps = Omit<RowProps, "trailing"> & {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

export default function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {/* The text extends the touch target. Screen readers use the switch. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <Row {...rowProps} />
      </Touchable>
      <Switch
        accessible
        aria-label={rowProps.title}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
  switch: { alignSelf: "center", height: 26, marginRight: SPACING.lg },
});

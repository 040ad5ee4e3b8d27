import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Chip from "@/components/ui/Chip";
import { SPACING } from "@/lib/theme";

/** At a font scale of 1, the window width that each chip in one row needs. */
const MIN_WIDTH_PER_CHIP = 90;

type ChipGroupProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
};

/** A single choice among a few options that share the width. */
export default function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width / fontScale >= options.length * MIN_WIDTH_PER_CHIP;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, !fitsOneRow && styles.halfRowChip]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xs },
  chip: { flexGrow: 1 },
  halfRowChip: { flexBasis: "45%" },
});

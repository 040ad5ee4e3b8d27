import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import RatingInput from "@/components/ui/RatingInput";
import Row, { type RowProps } from "@/components/ui/Row";
import { SPACING } from "@/lib/theme";

type RatingRowProps = Omit<RowProps, "trailing"> & {
  rating: number;
  onChange(rating: number): void;
  /** The stars move below the text when it would get less than this. */
  minTextWidth?: number;
};

export default function RatingRow({
  rating,
  onChange,
  minTextWidth = 96,
  ...rowProps
}: RatingRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis: minTextWidth }]}>
        <Row {...rowProps} />
      </View>
      <View style={styles.stars}>
        <RatingInput
          label={rowProps.title}
          rating={rating}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  text: { flexGrow: 1 },
  stars: { paddingHorizontal: SPACING.xs },
});

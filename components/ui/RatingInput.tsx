import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useDoubleTapCheck } from "@/components/hooks/use-double-tap-check";
import { Star, STAR_VALUES } from "@/components/ui/RatingStars";
import Touchable from "@/components/ui/Touchable";
import { formatCount } from "@/lib/format";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/lib/theme";

type RatingInputProps = {
  label: string;
  rating: number;
  onChange(rating: number): void;
};

/** Tapping the current rating clears it. */
export default function RatingInput({
  label,
  rating,
  onChange,
}: RatingInputProps): ReactNode {
  const isDoubleTap = useDoubleTapCheck();

  function selectStar(value: number): void {
    if (!isDoubleTap(value)) {
      onChange(value === rating ? 0 : value);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.stars}>
      {STAR_VALUES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={formatCount(value, "star")}
          aria-checked={value === rating}
          onPress={() => selectStar(value)}
          style={styles.star}
        >
          <Star isFilled={value <= rating} size={30} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row" },
  star: {
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
  },
});

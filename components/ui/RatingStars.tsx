import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/ui/Icon";
import { formatCount } from "@/lib/format";
import { MAX_RATING } from "@/lib/library/track";

export const STAR_VALUES = Array.from(
  { length: MAX_RATING },
  (_, index) => index + 1,
);

export function Star({
  isFilled,
  size,
}: {
  isFilled: boolean;
  size: number;
}): ReactNode {
  return (
    <Icon
      name={isFilled ? "star" : "star-outline"}
      size={size}
      color={isFilled ? "rating" : "controlBorder"}
    />
  );
}

/** A read-only rating. `RatingInput` edits one. */
export default function RatingStars({
  rating,
  size = 15,
}: {
  rating: number;
  size?: number;
}): ReactNode {
  return (
    <View
      role="img"
      aria-label={rating === 0 ? "Not rated" : formatCount(rating, "star")}
      style={styles.stars}
    >
      {STAR_VALUES.map((value) => (
        <Star key={value} isFilled={value <= rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row" },
});

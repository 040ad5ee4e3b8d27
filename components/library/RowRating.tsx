import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "@/components/ui/AppText";
import RatingStars, { Star } from "@/components/ui/RatingStars";

/** At a font scale of 1, the window width that fits five stars beside a title. */
const MIN_FIVE_STAR_WIDTH = 360;
const STAR_SIZE = 13;

/** A rating that shrinks to a number and one star when the title needs the room. */
export default function RowRating({ rating }: { rating: number }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_FIVE_STAR_WIDTH) {
    return <RatingStars rating={rating} size={STAR_SIZE} />;
  }
  return (
    <View style={styles.rating}>
      {rating > 0 && (
        <AppText variant="caption" color="textMuted">
          {rating}
        </AppText>
      )}
      <Star isFilled={rating > 0} size={STAR_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: "row", alignItems: "center", gap: 2 },
});

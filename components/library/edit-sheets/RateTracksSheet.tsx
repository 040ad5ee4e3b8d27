import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import type { TrackSheetProps } from "@/components/library/edit-sheets/track-sheet-props";
import Button from "@/components/ui/Button";
import RatingInput from "@/components/ui/RatingInput";
import Sheet from "@/components/ui/Sheet";
import { formatCount } from "@/lib/format";
import { rateTracks } from "@/lib/library/track-edits";
import { showMessage } from "@/lib/messages";

export default function RateTracksSheet({
  trackIds,
  onDone,
  onCancel,
}: TrackSheetProps): ReactNode {
  const countText = formatCount(trackIds.length, "track");
  const rate = useAction(async (context, rating: number) => {
    await rateTracks(context, trackIds, rating);
    const ratingText = formatCount(rating, "star");
    showMessage(context.store, `${countText} set to ${ratingText}`);
    onDone();
  });
  return (
    <Sheet title={`Rate ${countText}`} onClose={onCancel}>
      <View style={styles.stars}>
        <RatingInput label="Rating" rating={0} onChange={rate.run} />
      </View>
      <Button
        label="Remove rating"
        variant="tonal"
        onPress={() => rate.run(0)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stars: { alignItems: "center" },
});

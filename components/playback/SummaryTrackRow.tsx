import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useEdit } from "@/components/hooks/use-edit";
import AppText from "@/components/ui/AppText";
import DanceTile from "@/components/ui/DanceTile";
import RatingInput from "@/components/ui/RatingInput";
import RatingStars from "@/components/ui/RatingStars";
import Row from "@/components/ui/Row";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { rateTracks } from "@/lib/library/track-edits";
import { tracksByIdAtom } from "@/lib/library/track-store";
import type { RoundSummary } from "@/lib/playback/round-atoms";
import { SPACING } from "@/lib/theme";

type SummaryTrackRowProps = RoundSummary["playedTracks"][number] & {
  isReadOnly: boolean;
};

export default function SummaryTrackRow({
  danceId,
  track,
  isReadOnly,
}: SummaryTrackRowProps): ReactNode {
  const { rating } = useAtomValue(tracksByIdAtom).get(track.id) ?? track;
  const saveRating = useEdit((context, newRating: number) =>
    rateTracks(context, [track.id], newRating),
  );
  const danceName = DEFAULT_DANCES[danceId].name;

  if (isReadOnly) {
    return (
      <View accessible>
        {" "}
        <Row
          isSingleLine
          title={track.title}
          subtitle={danceName}
          leading={<DanceTile danceId={danceId} />}
          trailing={<RatingStars rating={rating} size={20} />}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <DanceTile danceId={danceId} />
      <View style={styles.content}>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
          {track.title}
          <AppText variant="secondary">{`  ${danceName}`}</AppText>
        </AppText>
        <RatingInput
          label={track.title}
          rating={rating}
          onChange={saveRating}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // On a phone the stars wrap below the title, which keeps them large enough to tap.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
  },
  title: {
    flexGrow: 1,
    flexBasis: 240,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});

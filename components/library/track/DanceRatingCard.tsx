import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import { useEdit } from "@/components/hooks/use-edit";
import AssignDanceSheet from "@/components/library/edit-sheets/AssignDanceSheet";
import Banner from "@/components/ui/Banner";
import PressableRow from "@/components/ui/PressableRow";
import RatingRow from "@/components/ui/RatingRow";
import RowGroup from "@/components/ui/RowGroup";
import { formatDanceName } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import { assignDance, rateTracks } from "@/lib/library/track-edits";

const RATING_TITLE_WIDTH = 84;

export default function DanceRatingCard({
  track,
}: {
  track: Track;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [isChoosingDance, setIsChoosingDance] = useState(false);
  const danceName = track.danceId ? formatDanceName(track.danceId) : "No dance";
  const rate = useEdit(rateTracks);
  const confirm = useAction((context) =>
    assignDance(context, [track.id], track.danceId),
  );

  return (
    <>
      {track.needsDanceReview && (
        <Banner
          icon="help-circle-outline"
          text={`${danceName} is a guess from the title.`}
          action={{ label: "Confirm dance", onPress: confirm.run }}
        />
      )}
      <RowGroup>
        <PressableRow
          title="Dance"
          value={danceName}
          onPress={() => setIsChoosingDance(true)}
        />
        <RatingRow
          title="Rating"
          minTextWidth={RATING_TITLE_WIDTH * fontScale}
          rating={track.rating}
          onChange={(rating) => rate([track.id], rating)}
        />
      </RowGroup>
      {isChoosingDance && (
        <AssignDanceSheet
          trackIds={[track.id]}
          selectedId={track.danceId}
          onDone={() => setIsChoosingDance(false)}
          onCancel={() => setIsChoosingDance(false)}
        />
      )}
    </>
  );
}

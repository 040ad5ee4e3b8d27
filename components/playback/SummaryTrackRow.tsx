import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import DanceTile from "@/components/ui/DanceTile";
import RatingRow from "@/components/ui/RatingRow";
import RatingStars from "@/components/ui/RatingStars";
import Row from "@/components/ui/Row";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { rateTracks } from "@/lib/library/track-edits";
import { tracksByIdAtom } from "@/lib/library/track-store";
import { showError } from "@/lib/messages";
import type { RoundSummary } from "@/lib/playback/round-atoms";

const MIN_TEXT_WIDTH = 220;

type SummaryTrackRowProps = RoundSummary["playedTracks"][number] & {
  isReadOnly: boolean;
};

export default function SummaryTrackRow({
  danceId,
  track,
  isReadOnly,
}: SummaryTrackRowProps): ReactNode {
  const context = useAppContext();
  const { rating } = useAtomValue(tracksByIdAtom).get(track.id) ?? track;
  const rowProps = {
    title: track.title,
    subtitle: DEFAULT_DANCES[danceId].name,
    leading: <DanceTile danceId={danceId} />,
    isSingleLine: true,
  };

  function saveRating(newRating: number): void {
    rateTracks(context, [track.id], newRating).catch((error: unknown) =>
      showError(context.store, error),
    );
  }

  return isReadOnly ? (
    <Row {...rowProps} trailing={<RatingStars rating={rating} size={20} />} />
  ) : (
    <RatingRow
      {...rowProps}
      minTextWidth={MIN_TEXT_WIDTH}
      rating={rating}
      onChange={saveRating}
    />
  );
}

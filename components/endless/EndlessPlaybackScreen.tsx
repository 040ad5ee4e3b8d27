import { usePreventRemove } from "expo-router/react-navigation";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import { useAppContext } from "@/components/hooks/use-app-context";
import CountdownDigits from "@/components/playback/stage/CountdownDigits";
import ExitToTab from "@/components/playback/stage/ExitToTab";
import ProgressSegment from "@/components/playback/stage/ProgressSegment";
import Stage from "@/components/playback/stage/Stage";
import {
  createTrackCaption,
  TRACK_SWIPE_TEXT,
} from "@/components/playback/stage/stage-messages";
import StageFootnote from "@/components/playback/stage/StageFootnote";
import TempoControl from "@/components/playback/stage/TempoControl";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import {
  endlessPositionAtom,
  endlessViewAtom,
  type EndlessView,
} from "@/lib/playback/endless-atoms";
import {
  startEndless,
  stepEndlessTempo,
  stopEndless,
  swipeEndless,
  toggleEndlessPause,
} from "@/lib/playback/endless-controls";

export default function EndlessPlaybackScreen(): ReactNode {
  const view = useAtomValue(endlessViewAtom);
  return view === null ? (
    <ExitToTab href="/endless" />
  ) : (
    <EndlessStage view={view} />
  );
}

function EndlessStage({ view }: { view: EndlessView }): ReactNode {
  const context = useAppContext();
  const { selection, danceId, hasEnded, pauseReason, track, rate, notice } =
    view;
  const playAgain = useAction(() => startEndless(context, selection));
  const isSingleTrack = selection.kind === "track";

  // Back stops the music, and the screen then closes by itself.
  usePreventRemove(true, () => stopEndless(context));

  return (
    <Stage
      gradient={hasEnded ? "paused" : "dance"}
      pauseReason={pauseReason}
      swipeText={isSingleTrack || hasEnded ? null : TRACK_SWIPE_TEXT}
      name="Endless Player"
      status={isSingleTrack ? "One track" : "Shuffle"}
      progress={<TrackProgress />}
      eyebrow={hasEnded ? "Ended · Tap to play again" : null}
      title={danceId === null ? "Now playing" : DEFAULT_DANCES[danceId].name}
      center={<RemainingTime isDimmed={hasEnded || pauseReason !== null} />}
      footnote={!hasEnded && <StageFootnote label="Left in this track" />}
      caption={createTrackCaption(
        track,
        notice,
        isSingleTrack ? null : danceId,
      )}
      pauseControls={null}
      secondaryControl={
        track &&
        !hasEnded && (
          <TempoControl
            track={track}
            rate={rate}
            onStep={(direction) => stepEndlessTempo(context, direction)}
          />
        )
      }
      onTap={hasEnded ? playAgain.run : () => toggleEndlessPause(context)}
      onSwipeLeft={() => swipeEndless(context)}
      onStop={() => stopEndless(context)}
    />
  );
}

function TrackProgress(): ReactNode {
  const { trackProgress } = useAtomValue(endlessPositionAtom);
  return <ProgressSegment color="accent" fraction={trackProgress} />;
}

function RemainingTime({ isDimmed }: { isDimmed: boolean }): ReactNode {
  const { remainingSec } = useAtomValue(endlessPositionAtom);
  return (
    <CountdownDigits
      seconds={remainingSec}
      color={isDimmed ? "textDimmed" : "text"}
    />
  );
}

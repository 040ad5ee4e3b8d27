import type { ReactNode } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import StageButton from "@/components/playback/stage/StageButton";
import TempoControl from "@/components/playback/stage/TempoControl";
import type { RoundView } from "@/lib/playback/round-atoms";
import {
  extendBreak,
  restartDance,
  skipToNextDance,
  stepRoundTempo,
} from "@/lib/playback/round-controls";

type ControlProps = { view: RoundView };

export function PauseControls({
  view: { phase, nextDance },
}: ControlProps): ReactNode {
  const context = useAppContext();
  return (
    <>
      {phase.kind === "dance" && (
        <StageButton
          label="Restart dance"
          icon="restart"
          onPress={() => restartDance(context)}
        />
      )}
      {nextDance !== null && phase.kind !== "wait" && (
        <StageButton
          label="Next dance"
          icon="skip-next"
          onPress={() => skipToNextDance(context)}
        />
      )}
    </>
  );
}

/** The tempo steps in a dance, and more time in a timed break. */
export function PhaseControl({
  view: { phase, track, rate },
}: ControlProps): ReactNode {
  const context = useAppContext();
  switch (phase.kind) {
    case "dance":
      return (
        track && (
          <TempoControl
            track={track}
            rate={rate}
            onStep={(direction) => stepRoundTempo(context, direction)}
          />
        )
      );
    case "wait":
      return null;
    default:
      return (
        <StageButton
          label="15 s more"
          icon="clock-plus-outline"
          onPress={() => extendBreak(context)}
        />
      );
  }
}

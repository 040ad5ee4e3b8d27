import { usePreventRemove } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import {
  createRoundCaption,
  formatPhaseTitle,
  formatRoundStatus,
  formatScheduledDance,
  getSwipeText,
} from "@/components/playback/round-text";
import {
  PauseControls,
  PhaseControl,
} from "@/components/playback/RoundControls";
import RoundCountdown from "@/components/playback/RoundCountdown";
import RoundProgress from "@/components/playback/RoundProgress";
import Stage from "@/components/playback/stage/Stage";
import StageFootnote from "@/components/playback/stage/StageFootnote";
import StartNextDanceButton from "@/components/playback/StartNextDanceButton";
import WaitingTime from "@/components/playback/WaitingTime";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import type { RoundView } from "@/lib/playback/round-atoms";
import {
  cancelRoundStop,
  requestRoundStop,
  startNextDance,
  stopRound,
  swipeRound,
  toggleRoundPause,
} from "@/lib/playback/round-controls";

export default function RoundStage({ view }: { view: RoundView }): ReactNode {
  const context = useAppContext();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const { template, phase, pauseReason } = view;
  const isPaused = pauseReason !== null;
  const isWaiting = phase.kind === "wait";

  function openStopConfirmation(): void {
    requestRoundStop(context);
    setIsConfirmingStop(true);
  }

  function closeStopConfirmation(): void {
    cancelRoundStop(context);
    setIsConfirmingStop(false);
  }

  // Android's Back, and any other way out of this screen.
  usePreventRemove(true, openStopConfirmation);

  return (
    <>
      <Stage
        gradient={phase.kind === "dance" ? "dance" : "break"}
        pauseReason={pauseReason}
        swipeText={getSwipeText(view)}
        name={template.name}
        status={formatRoundStatus(view)}
        progress={<RoundProgress template={template} phase={phase} />}
        eyebrow={isWaiting ? "Up next" : null}
        title={formatPhaseTitle(view)}
        center={
          isWaiting ? (
            <StartNextDanceButton onPress={() => startNextDance(context)} />
          ) : (
            <RoundCountdown isPaused={isPaused} />
          )
        }
        footnote={isWaiting ? <WaitingTime /> : <NextDance view={view} />}
        caption={createRoundCaption(view)}
        pauseControls={<PauseControls view={view} />}
        secondaryControl={<PhaseControl view={view} />}
        onTap={() => toggleRoundPause(context)}
        onSwipeLeft={() => swipeRound(context)}
        onStop={openStopConfirmation}
      />
      {isConfirmingStop && (
        <ConfirmSheet
          title="Stop this round?"
          message="What you have danced so far stays in your log."
          confirmLabel="Stop round"
          cancelLabel="Keep dancing"
          isDestructive
          onConfirm={() => stopRound(context)}
          onCancel={closeStopConfirmation}
        />
      )}
    </>
  );
}

function NextDance({
  view: { nextDance, template },
}: {
  view: RoundView;
}): ReactNode {
  return nextDance === null ? (
    <StageFootnote label="Last dance" />
  ) : (
    <StageFootnote
      label="Next"
      value={formatScheduledDance(nextDance, template)}
    />
  );
}

/** The pure rules of a round or an Endless session. */
import { preloadNextCue } from "@/lib/playback/session/cues";
import {
  advanceTime,
  announceIfDue,
  discardTimedOutLoad,
  endSession,
  enterPhase,
  INITIAL_PHASE_STATE,
} from "@/lib/playback/session/phases";
import type { SessionPlan } from "@/lib/playback/session/plan";
import {
  handleCueFailed,
  handleCueFinished,
  handleCueLoaded,
  handleTracksFailed,
} from "@/lib/playback/session/player-events";
import type {
  EventStamp,
  SessionAction,
  SessionEvent,
  SessionState,
} from "@/lib/playback/session/state";
import {
  cancelStop,
  extendBreak,
  handleSwipe,
  pauseSession,
  restartDance,
  resumeFromButton,
  skipToNextDance,
  startNextDance,
  stepTempo,
  togglePause,
} from "@/lib/playback/session/user-actions";

export function createSessionState(
  plan: SessionPlan,
  stamp: EventStamp,
): SessionState {
  const idleState: SessionState = {
    ...INITIAL_PHASE_STATE,
    ...stamp,
    plan,
    status: "running",
    pauseReason: null,
    startedAtMs: stamp.nowMs,
    tapsIgnoredUntilMs: 0,
    phaseIndex: 0,
    phaseDurationMs: 0,
    isAwaitingMusic: false,
    preloadedCues: [],
    cueCount: 0,
    tracksByPoolId: plan.tracksByPoolId,
    playedIdsByPoolId: {},
    failedTrackIds: [],
    closedPlays: [],
    openPlay: null,
  };
  return applyAutomaticRules(enterPhase(resumeFromButton(idleState), 0));
}

/** Brings the state to the event's time, then applies the event. */
export function reduceSession(
  state: SessionState,
  event: SessionEvent,
): SessionState {
  if (state.status !== "running") {
    return state;
  }
  const { nowMs, randomFraction } = event;
  const currentState = advanceTime({ ...state, randomFraction }, nowMs);
  return currentState.status === "running"
    ? applyAutomaticRules(applyAction(currentState, event))
    : currentState;
}

function applyAutomaticRules(state: SessionState): SessionState {
  if (state.status !== "running") {
    return state;
  }
  const hasNothingToRun =
    state.openPlay?.outcome === "noMusic" && state.phaseDurationMs === Infinity;
  return hasNothingToRun
    ? endSession(state, "completed")
    : preloadNextCue(announceIfDue(state));
}

function applyAction(state: SessionState, action: SessionAction): SessionState {
  switch (action.type) {
    case "tick":
      return discardTimedOutLoad(state);
    case "togglePause":
      return togglePause(state);
    case "pause":
      return pauseSession(state, action.reason);
    case "cancelStop":
      return cancelStop(state);
    case "swipe":
      return handleSwipe(state);
    case "startNextDance":
      return startNextDance(state);
    case "skipToNextDance":
      return skipToNextDance(state);
    case "restartDance":
      return restartDance(state);
    case "extendBreak":
      return extendBreak(state);
    case "stepTempo":
      return stepTempo(state, action.direction);
    case "stop":
      return endSession(state, "aborted");
    case "cueLoaded":
      return handleCueLoaded(state, action.cueId);
    case "cueFinished":
      return handleCueFinished(state, action.cueId);
    case "cueFailed":
      return handleCueFailed(state, action.cueId);
    case "tracksFailed":
      return handleTracksFailed(state, action.trackIds);
  }
}

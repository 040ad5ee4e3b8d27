/** The transitions that gestures and buttons cause. */
import type { PauseReason } from "@/lib/playback/playback-status";
import { clampManualRate, RATE_STEP } from "@/lib/playback/rate";
import {
  closePlay,
  dropPreloadedCues,
  getPoolTracks,
  playAnotherTrack,
  reloadCue,
} from "@/lib/playback/session/cues";
import { fitPhaseToCue, getRate } from "@/lib/playback/session/dance-length";
import { enterPhase } from "@/lib/playback/session/phases";
import {
  findNextDanceIndex,
  getPhase,
  type SessionState,
} from "@/lib/playback/session/state";

const DOUBLE_TAP_WINDOW_MS = 500;
const NOTICE_DURATION_MS = 3000;
const BREAK_EXTENSION_SEC = 15;

/**
 * Resumes after a button that then disappears. The second tap of a double tap
 * lands on the screen, and must not pause.
 */
export function resumeFromButton(state: SessionState): SessionState {
  const tapsIgnoredUntilMs = state.nowMs + DOUBLE_TAP_WINDOW_MS;
  return { ...state, pauseReason: null, tapsIgnoredUntilMs };
}

export function togglePause(state: SessionState): SessionState {
  if (state.nowMs < state.tapsIgnoredUntilMs) {
    return state;
  }
  return { ...state, pauseReason: state.pauseReason === null ? "user" : null };
}

/** A session that is paused already keeps its reason. */
export function pauseSession(
  state: SessionState,
  reason: PauseReason,
): SessionState {
  return { ...state, pauseReason: state.pauseReason ?? reason };
}

export function cancelStop(state: SessionState): SessionState {
  return state.pauseReason === "stopConfirmation"
    ? resumeFromButton(state)
    : state;
}

export function handleSwipe(state: SessionState): SessionState {
  switch (getPhase(state).kind) {
    case "dance":
      return skipTrack(state);
    case "wait":
      return state;
    default:
      return enterPhase(state, state.phaseIndex + 1);
  }
}

export function startNextDance(state: SessionState): SessionState {
  return getPhase(state).kind === "wait"
    ? resumeFromButton(enterPhase(state, state.phaseIndex + 1))
    : state;
}

/** Requires a pause, so that a double tap skips one dance only. */
export function skipToNextDance(state: SessionState): SessionState {
  const nextDanceIndex = findNextDanceIndex(state);
  if (state.pauseReason === null || nextDanceIndex === -1) {
    return state;
  }
  return resumeFromButton(
    enterPhase(closePlay(state, "skipped"), nextDanceIndex),
  );
}

export function restartDance(state: SessionState): SessionState {
  if (state.pauseReason === null || getPhase(state).kind !== "dance") {
    return state;
  }
  const rewoundState = resumeFromButton(rewindCountdown(state));
  return state.cue
    ? reloadCue(rewoundState, state.cue.track)
    : playAnotherTrack(rewoundState);
}

export function extendBreak(state: SessionState): SessionState {
  const phaseDurationMs = state.phaseDurationMs + BREAK_EXTENSION_SEC * 1000;
  return getPhase(state).kind === "dance"
    ? state
    : { ...state, phaseDurationMs };
}

/** The steps are kept as an offset, so they carry over to a swiped-in track. */
export function stepTempo(
  state: SessionState,
  direction: 1 | -1,
): SessionState {
  if (getPhase(state).kind !== "dance" || state.cue === null) {
    return state;
  }
  const rate = clampManualRate(getRate(state) + direction * RATE_STEP);
  return fitPhaseToCue({ ...state, rateOffset: rate - state.cue.baseRate });
}

function skipTrack(state: SessionState): SessionState {
  const phase = getPhase(state);
  const trackCount = getPoolTracks(state, phase).length;
  if (trackCount === 0) {
    return state;
  }
  if (trackCount === 1) {
    const onlyTrackNoticeUntilMs = state.nowMs + NOTICE_DURATION_MS;
    return { ...state, onlyTrackNoticeUntilMs };
  }
  // A heat that shares this track follows it to the new one.
  const skippedState = dropPreloadedCues(
    closePlay(state, "skipped"),
    (cue) => getPhase(state, cue.phaseIndex).repeatsTrack,
  );
  return playAnotherTrack(
    phase.lengthMode === "fixed" ? skippedState : rewindCountdown(skippedState),
  );
}

function rewindCountdown(state: SessionState): SessionState {
  return {
    ...state,
    phaseDurationMs: getPhase(state).durationSec * 1000,
    elapsedMs: 0,
    isAwaitingMusic: true,
    hasSignaled: false,
  };
}

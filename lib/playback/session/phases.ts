/** The transitions that time causes: phases, signals, announcements, timeouts. */
import {
  closePlay,
  discardTracks,
  playOpeningTrack,
} from "@/lib/playback/session/cues";
import { getRate } from "@/lib/playback/session/dance-length";
import {
  getPhase,
  getRemainingMs,
  isPlaying,
  listCues,
  type SessionState,
} from "@/lib/playback/session/state";
import { LOAD_TIMEOUT_MS } from "@/lib/playback/track-player";

const MAX_TICK_GAP_MS = 5000;
export const ANNOUNCEMENT_DURATION_MS = 4000;

/** The state that each phase starts with. */
export const INITIAL_PHASE_STATE = {
  elapsedMs: 0,
  hasSignaled: false,
  hasAnnounced: false,
  rateOffset: 0,
  onlyTrackNoticeUntilMs: 0,
  cue: null,
} satisfies Partial<SessionState>;

/** Completes the session when `phaseIndex` is past the last phase. */
export function enterPhase(
  state: SessionState,
  phaseIndex: number,
): SessionState {
  const phase = state.plan.phases[phaseIndex];
  if (!phase) {
    return endSession(state, "completed");
  }
  return playOpeningTrack({
    ...closePlay(state, "played"),
    ...INITIAL_PHASE_STATE,
    phaseIndex,
    phaseDurationMs: phase.durationSec * 1000,
    isAwaitingMusic: phase.kind === "dance",
  });
}

export function endSession(
  state: SessionState,
  status: "completed" | "aborted",
): SessionState {
  return {
    ...closePlay(state, "played"),
    status,
    cue: null,
    preloadedCues: [],
  };
}

export function advanceTime(state: SessionState, nowMs: number): SessionState {
  const deltaMs = Math.max(0, nowMs - state.nowMs);
  const stampedState = { ...state, nowMs: Math.max(nowMs, state.nowMs) };
  if (!isPlaying(state)) {
    return stampedState;
  }
  if (deltaMs > MAX_TICK_GAP_MS) {
    return { ...stampedState, pauseReason: "suspension" };
  }
  return runCountdown(stampedState, deltaMs);
}

export function discardTimedOutLoad(state: SessionState): SessionState {
  const timedOutCue = listCues(state).find(
    (cue) => !cue.isLoaded && state.nowMs - cue.requestedAtMs > LOAD_TIMEOUT_MS,
  );
  return timedOutCue && isPlaying(state)
    ? discardTracks(state, [timedOutCue.track.id])
    : state;
}

/** Speech waits for a break track, and cuts it when the break is nearly over. */
export function announceIfDue(state: SessionState): SessionState {
  const isDue =
    isPlaying(state) &&
    !state.hasAnnounced &&
    getPhase(state).announcement !== null &&
    (state.cue === null || getRemainingMs(state) <= ANNOUNCEMENT_DURATION_MS);
  return isDue ? { ...state, hasAnnounced: true, cue: null } : state;
}

/** Time left over at a phase's end goes to the next, so that nothing drifts. */
function runCountdown(state: SessionState, deltaMs: number): SessionState {
  if (state.status !== "running" || state.isAwaitingMusic) {
    return state;
  }
  const remainingMs = getRemainingMs(state);
  if (deltaMs < remainingMs) {
    return signalIfDue(addElapsedTime(state, deltaMs), remainingMs);
  }
  const endedState = addElapsedTime(state, remainingMs);
  const nextState = enterPhase(endedState, state.phaseIndex + 1);
  return runCountdown(nextState, deltaMs - remainingMs);
}

function addElapsedTime(state: SessionState, deltaMs: number): SessionState {
  const { cue, openPlay, phaseDurationMs } = state;
  const elapsedMs = Math.min(state.elapsedMs + deltaMs, phaseDurationMs);
  if (cue?.isLoaded === false) {
    return { ...state, elapsedMs };
  }
  const playedSec = (deltaMs / 1000) * getRate(state);
  return {
    ...state,
    elapsedMs,
    cue: cue && { ...cue, positionSec: cue.positionSec + playedSec },
    openPlay: openPlay && {
      ...openPlay,
      playedMs: openPlay.playedMs + deltaMs,
    },
  };
}

/** A phase that starts below its signal time has no signal. */
function signalIfDue(
  state: SessionState,
  previousRemainingMs: number,
): SessionState {
  const { signalSec } = getPhase(state);
  const isDue =
    signalSec !== null &&
    previousRemainingMs > signalSec * 1000 &&
    getRemainingMs(state) <= signalSec * 1000;
  return isDue ? { ...state, hasSignaled: true } : state;
}

/** The transitions that players cause. Events of a replaced cue are ignored. */
import {
  beginDanceMusic,
  closePlay,
  discardTracks,
  playAnotherTrack,
  reloadCue,
} from "@/lib/playback/session/cues";
import { enterPhase } from "@/lib/playback/session/phases";
import {
  getPhase,
  getRemainingMs,
  isPlaying,
  listCues,
  type SessionState,
} from "@/lib/playback/session/state";

const MIN_CHAINED_DURATION_MS = 3000;

export function handleCueLoaded(
  state: SessionState,
  cueId: number,
): SessionState {
  const { cue } = state;
  if (cue?.id === cueId) {
    return beginDanceMusic({ ...state, cue: { ...cue, isLoaded: true } });
  }
  const preloadedCues = state.preloadedCues.map((other) =>
    other.id === cueId ? { ...other, isLoaded: true } : other,
  );
  return { ...state, preloadedCues };
}

export function handleCueFinished(
  state: SessionState,
  cueId: number,
): SessionState {
  if (state.cue?.id !== cueId || !state.cue.isLoaded) {
    return state;
  }
  const { kind, lengthMode } = getPhase(state);
  if (lengthMode !== "fixed") {
    return enterPhase(state, state.phaseIndex + 1);
  }
  const silentState = { ...closePlay(state, "played"), cue: null };
  return kind === "dance" && getRemainingMs(state) >= MIN_CHAINED_DURATION_MS
    ? playAnotherTrack(silentState)
    : silentState;
}

/** An error in mid-play pauses. A player cannot recover, so it is replaced. */
export function handleCueFailed(
  state: SessionState,
  cueId: number,
): SessionState {
  const { cue } = state;
  if (cue?.id === cueId && cue.isLoaded && isPlaying(state)) {
    const reloadedState = reloadCue(state, cue.track, cue.positionSec);
    return { ...reloadedState, pauseReason: "playerError" };
  }
  const failedCue = listCues(state).find(({ id }) => id === cueId);
  return failedCue ? handleTracksFailed(state, [failedCue.track.id]) : state;
}

export function handleTracksFailed(
  state: SessionState,
  trackIds: readonly string[],
): SessionState {
  const failedTrackIds = [...new Set(state.failedTrackIds.concat(trackIds))];
  return discardTracks({ ...state, failedTrackIds }, trackIds);
}

/** The rate, the fade and the length of a dance that ends with its track. */
import { computeSecondHighlightSec } from "@/lib/playback/paso-doble";
import { clampManualRate } from "@/lib/playback/rate";
import {
  getPhase,
  getRemainingMs,
  type Cue,
  type SessionState,
} from "@/lib/playback/session/state";

const FADE_DURATION_SEC = 2;
/** The time for which a highlight sounds at full volume before the fade. */
const HIGHLIGHT_SUSTAIN_SEC = 1;

export function getRate({ cue, rateOffset }: SessionState): number {
  return clampManualRate((cue?.baseRate ?? 1) + rateOffset);
}

/** Sets the duration of a Paso Doble mode from the cue's position and rate. */
export function fitPhaseToCue(state: SessionState): SessionState {
  const { cue, elapsedMs } = state;
  const { lengthMode } = getPhase(state);
  if (cue === null || lengthMode === "fixed" || lengthMode === "singleTrack") {
    return state;
  }
  const remainingSec =
    computeTimeToHighlightEndSec(state, cue) ??
    computeTimeToPositionSec(state, cue, cue.track.durationSec);
  const phaseDurationMs = elapsedMs + Math.max(0, remainingSec) * 1000;
  return { ...state, phaseDurationMs };
}

/** Returns an amplitude factor that reaches 0 when the countdown does. */
export function computeFadeFactor(state: SessionState, cue: Cue): number {
  const { kind, lengthMode } = getPhase(state);
  const hasFade =
    (kind === "dance" && lengthMode === "fixed") ||
    computeTimeToHighlightEndSec(state, cue) !== null;
  return hasFade
    ? Math.min(1, getRemainingMs(state) / 1000 / FADE_DURATION_SEC)
    : 1;
}

/**
 * Returns the time until the fade after the 2nd highlight ends, or `null` in
 * other modes and when the track ends sooner.
 */
function computeTimeToHighlightEndSec(
  state: SessionState,
  cue: Cue,
): number | null {
  if (getPhase(state).lengthMode !== "secondHighlight") {
    return null;
  }
  const highlightSec = computeSecondHighlightSec(cue.track, state.plan.dances);
  const timeToEndSec =
    computeTimeToPositionSec(state, cue, highlightSec) +
    HIGHLIGHT_SUSTAIN_SEC +
    FADE_DURATION_SEC;
  const timeToTrackEndSec = computeTimeToPositionSec(
    state,
    cue,
    cue.track.durationSec,
  );
  return timeToEndSec <= timeToTrackEndSec ? timeToEndSec : null;
}

/** Returns the real time until `cue` reaches `positionSec` in its file. */
function computeTimeToPositionSec(
  state: SessionState,
  cue: Cue,
  positionSec: number,
): number {
  return (positionSec - cue.positionSec) / getRate(state);
}
